import { drawSignature } from '../drawSignature';
import { openStep, pressButton, SAMPLE_CARDS } from '../pageActions';
import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'blocked Draft',
    async run({ page, capture }) {
      await openStep(page, SAMPLE_CARDS.draftJsa, 'Review & approve');
      await capture('review-draft');
      await pressButton(page, 'Approve');
      await capture('review-blockers');
      await pressButton(page, 'Close');
      await pressButton(page, /warnings/);
      await capture('review-warnings');
    },
  },
  {
    name: 'sign and approve',
    async run({ page, capture }) {
      await openStep(page, SAMPLE_CARDS.jhaInReview, 'Review & approve');
      await capture('review-in-review');
      await pressButton(page, 'Sign as reviewer');
      await capture('signature-empty');
      await drawSignature(page);
      await capture('signature-drawn');
      await pressButton(page, 'Save signature');
      await page.getByRole('img', { name: 'Signature of Sam Rivera' }).scrollIntoViewIfNeeded();
      await capture('review-signed');
      await pressButton(page, 'Approve');
      await capture('review-confirm');
      await pressButton(page, 'Approve and lock');
      await page.getByRole('button', { name: 'Share PDF' }).hover();
      await capture('review-approved');
      await pressButton(page, 'Next step');
      await capture('communication-empty');
      await pressButton(page, 'Add the whole crew');
      await capture('communication-add-crew');
    },
  },
  {
    name: 'communication record',
    async run({ page, capture }) {
      await openStep(page, SAMPLE_CARDS.approvedRams, 'Communication record');
      await capture('communication-filled');
      await pressButton(page, /Lee Marsh.*Signed/);
      await capture('communication-signed-row');
      await pressButton(page, 'Close');
      await pressButton(page, 'Add attendee');
      await capture('communication-attendee-picker');
    },
  },
  {
    name: 'briefing',
    async run({ page, capture }) {
      await pressButton(page, SAMPLE_CARDS.approvedRams);
      await pressButton(page, /^Brief the crew/);
      for (const topic of ['job', 'steps', 'hazards', 'ppe']) {
        await capture(`briefing-${topic}`);
        await pressButton(page, 'Next');
      }
      await capture('briefing-emergency');
      await pressButton(page, 'Collect signatures');
      await capture('briefing-roster');
      await pressButton(page, /Tap to sign/);
      await drawSignature(page);
      await capture('briefing-signature');
      await pressButton(page, 'Save signature');
      await page.getByText('The whole crew has been briefed.').waitFor();
      await capture('briefing-complete');
    },
  },
  {
    name: 'dictation',
    async run({ page, capture, setFaults }) {
      await openStep(page, SAMPLE_CARDS.draftJsa, 'Permits');
      await pressButton(page, /^Dictate /);
      await page.getByText('Listening…').waitFor();
      await capture('dictation-listening');
      await pressButton(page, 'Stop dictation');
      await setFaults(['dictationUnavailable']);
      await pressButton(page, /^Dictate /);
      await capture('dictation-unavailable');
      await pressButton(page, 'Use online dictation');
      await capture('dictation-consent');
    },
  },
  {
    name: 'microphone denied',
    faults: ['microphoneDenied'],
    async run({ page, capture }) {
      await openStep(page, SAMPLE_CARDS.draftJsa, 'Permits');
      await page.getByText('Enable speech in Settings').waitFor();
      await capture('dictation-denied');
    },
  },
];
