const MIN_FRAME_WINDOW_WIDTH = 600;

/** An iframe keeps modals, and the window size that the app measures, inside the phone's outline. */
function createPhoneFrame(): HTMLIFrameElement {
  const url = new URL(location.href);
  url.searchParams.set('systemBars', '');
  return Object.assign(document.createElement('iframe'), {
    src: url.href,
    title: 'SiteMethod',
    className: 'phone-frame',
  });
}

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id=root');

if (window === window.top && window.innerWidth >= MIN_FRAME_WINDOW_WIDTH) {
  rootElement.append(createPhoneFrame());
} else {
  const parameters = new URLSearchParams(location.search);
  document.body.classList.toggle('system-bars', parameters.has('systemBars'));
  const { renderApp } = await import('./renderApp');
  await renderApp(rootElement, { loadsSampleData: parameters.has('sample') });
}

export {};
