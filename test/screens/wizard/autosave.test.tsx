import { setTimeout } from 'node:timers/promises';

import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'kysely';

import { TextField } from '@/components/common/TextField';
import { DictationTextField } from '@/components/dictation/DictationTextField';
import { deleteDocument } from '@/services/documents/deleteDocument';

import { openStep, press, restartApp, typeText } from '../../support/renderApp';
import { createDraft, readContent } from '../../support/services';
import { expectStoredContent, openDraftStep } from '../../support/wizard';

const PERMITS_LABEL = 'Permits and approvals';
const PERMIT_TEXT = 'Hot work permit from the site manager';

function setWritesFailing({ database }, isFailing) {
  return sql`PRAGMA query_only = ${sql.lit(Number(isFailing))}`.execute(database);
}

/** Returns the host elements that `action` re-rendered, which React gives a new props object. */
function listRerenderedElements(action) {
  const listHostElements = () => screen.UNSAFE_root.findAll((element) => typeof element.type === 'string');
  const previousProps = new Set(listHostElements().map((element) => element.props));
  action();
  return listHostElements().filter((element) => !previousProps.has(element.props));
}

describe('wizard autosave', () => {
  it('keeps the text of a focused field when the app restarts one second later', async () => {
    const { context } = await openDraftStep('Permits');
    await typeText(PERMITS_LABEL, PERMIT_TEXT);

    await setTimeout(1000);
    await restartApp(context);
    await openStep('Permits');

    expect(screen.getByLabelText(PERMITS_LABEL)).toHaveDisplayValue(PERMIT_TEXT);
  });

  it('stores pending text in its own field after a jump to another step', async () => {
    const draft = await openDraftStep('Permits');
    const nextButton = screen.getByRole('button', { name: 'Next: Access' });

    fireEvent.changeText(screen.getByLabelText(PERMITS_LABEL), PERMIT_TEXT);
    fireEvent.press(nextButton);
    await typeText('Access and security', 'East gate');

    await expectStoredContent(draft, { sections: { permits: { body: PERMIT_TEXT }, access: { body: 'East gate' } } });
  });

  it('stores pending text in its own document after a jump to another document', async () => {
    let otherId;
    const draft = await openDraftStep('Permits', async (context) => {
      otherId = await createDraft(context, { title: 'Gutter clearance' });
    });
    // Failing writes keep the save pending for the whole jump.
    await setWritesFailing(draft.context, true);
    await typeText(PERMITS_LABEL, PERMIT_TEXT);
    await press('Go back');
    await press('Go back');
    await openStep('Permits', 'Gutter clearance');

    await setWritesFailing(draft.context, false);
    await press('Retry');

    await expectStoredContent(draft, { sections: { permits: { body: PERMIT_TEXT } } });
    expect((await readContent(draft.context, otherId)).sections.permits.body).toBe('');
  });

  it('keeps the text on screen when a save fails', async () => {
    const { context } = await openDraftStep('Permits');
    await setWritesFailing(context, true);

    await typeText(PERMITS_LABEL, PERMIT_TEXT);

    expect(await screen.findByText('Step 6 of 16 · Not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText(PERMITS_LABEL)).toHaveDisplayValue(PERMIT_TEXT);
  });

  it('reports a failed save once, without a toast', async () => {
    const { context } = await openDraftStep('Permits');
    await setWritesFailing(context, true);

    await typeText(PERMITS_LABEL, PERMIT_TEXT);

    await screen.findByText('Your latest changes are not saved');
    expect(screen.queryByText(/^Not saved\./)).not.toBeOnTheScreen();
  });

  it('still offers Retry on Home after a failed save', async () => {
    const { context } = await openDraftStep('Permits');
    await setWritesFailing(context, true);
    await typeText(PERMITS_LABEL, PERMIT_TEXT);

    await press('Go back');
    await press('Go back');

    await screen.findByRole('tab', { name: 'Documents' });
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('says so when Retry fails too', async () => {
    const { context } = await openDraftStep('Permits');
    await setWritesFailing(context, true);
    await typeText(PERMITS_LABEL, PERMIT_TEXT);

    await press('Retry');

    expect(await screen.findByText('Your changes are still not saved')).toBeOnTheScreen();
  });

  it('saves the text on Retry', async () => {
    const draft = await openDraftStep('Permits');
    await setWritesFailing(draft.context, true);
    await typeText(PERMITS_LABEL, PERMIT_TEXT);
    await screen.findByRole('button', { name: 'Retry' });

    await setWritesFailing(draft.context, false);
    await press('Retry');

    await expectStoredContent(draft, { sections: { permits: { body: PERMIT_TEXT } } });
  });

  it('drops the pending text of a deleted document, and saves later edits', async () => {
    let otherId;
    const { context, documentId } = await openDraftStep('Permits', async (arrangedContext) => {
      otherId = await createDraft(arrangedContext, { title: 'Gutter clearance' });
    });
    await setWritesFailing(context, true);
    await typeText(PERMITS_LABEL, PERMIT_TEXT);
    await press('Go back');
    await press('Go back');
    await openStep('Permits', 'Gutter clearance');
    await screen.findByRole('button', { name: 'Retry' });
    await setWritesFailing(context, false);
    await deleteDocument(context, documentId);

    await typeText(PERMITS_LABEL, 'Permit to dig');

    await expectStoredContent({ context, documentId: otherId }, { sections: { permits: { body: 'Permit to dig' } } });
  });

  it.each([
    ['Project', 'Client', TextField],
    ['Permits', PERMITS_LABEL, DictationTextField],
  ])('re-renders only the field for a keystroke in %s', async (stepLabel, label, FieldComponent) => {
    await openDraftStep(stepLabel);
    const input = screen.getByLabelText(label);
    const field = screen.UNSAFE_getAllByType(FieldComponent).find((element) => element.props.label === label);
    const fieldElements = new Set(field.findAll(() => true));

    const rerenderedElements = listRerenderedElements(() => fireEvent.changeText(input, 'H'));

    expect(rerenderedElements.includes(input)).toBe(true);
    expect(rerenderedElements.filter((element) => !fieldElements.has(element)).map(({ type }) => type)).toEqual([]);
  });
});
