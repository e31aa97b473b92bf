import { html } from '@/pdf/html';

test('escapes interpolated text', () => {
  expect(html`${`<b>&"'`}`.markup).toBe('&#60;b&#62;&#38;&#34;&#39;');
});

test('does not escape nested markup a second time', () => {
  expect(html`<p>${html`<b>${'&'}</b>`}</p>`.markup).toBe('<p><b>&#38;</b></p>');
});

test('escapes each item of an array', () => {
  expect(html`${['<', '>']}`.markup).toBe('&#60;&#62;');
});

test('omits false, null and undefined but not zero', () => {
  expect(html`${[false, null, undefined, 0]}`.markup).toBe('0');
});
