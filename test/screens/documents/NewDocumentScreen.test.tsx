import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { listDocuments } from '@/database/documents';
import { filterHazards } from '@/domain/hazards';
import { saveAsTemplate } from '@/services/templates/editSavedTemplates';

import { openDocument, press, renderApp, typeText } from '../../support/renderApp';
import { createApprovedDocument, OPEN_EDGE_ID, readContent, startTestServices } from '../../support/services';

function listAllDocuments(context) {
  return listDocuments(context.database, { query: '', status: null }, { offset: 0, limit: 10 });
}

/** React Native's Jest preset records each `focus` call on the prototype. */
function getFocusedLabel() {
  return TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label'];
}

async function openForm(existingContext) {
  const context = await renderApp(existingContext);
  await press('New document');
  await screen.findByLabelText('Title');
  return context;
}

async function previewTemplate(name = /^Flat roof repair,/) {
  await press(/^Choose a template/);
  await press(name);
}

async function confirmTemplate() {
  await press('Use template');
  await screen.findByRole('button', { name: 'Remove template' });
}

async function createAndReadDraft(context) {
  await press('Create');
  await screen.findByText(/Step 1 of 16/);
  const [{ id }] = await listAllDocuments(context);
  return readContent(context, id);
}

async function doublePressCreate() {
  const button = await screen.findByRole('button', { name: 'Create' });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await screen.findByText(/Step 1 of 16/);
}

describe('a blank document', () => {
  test('needs only a title, and starts today with the company’s type', async () => {
    const context = await startTestServices();
    await context.database.updateTable('company').set({ defaultType: 'SWMS' }).execute();
    await openForm(context);
    await typeText('Title', '  Roof repair ');

    const { document } = await createAndReadDraft(context);

    expect(document).toMatchObject({ title: 'Roof repair', type: 'SWMS', startDate: '2027-01-10', projectName: '' });
  });

  test('stores the project, site and client', async () => {
    const context = await openForm();
    await typeText('Title', 'Roof repair');
    await typeText('Project name', 'Harbour Point');
    await typeText('Site address', '1 Quay Road');
    await typeText('Client', 'Harbour Trust');

    const { document } = await createAndReadDraft(context);

    expect(document).toMatchObject({
      projectName: 'Harbour Point',
      siteAddress: '1 Quay Road',
      client: 'Harbour Trust',
    });
  });

  test('rejects a title of spaces', async () => {
    const context = await openForm();
    await typeText('Title', '   ');

    await press('Create');

    expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
    expect(await listAllDocuments(context)).toEqual([]);
  });

  test('is created once by a double tap', async () => {
    const context = await openForm();
    await typeText('Title', 'Roof repair');
    await doublePressCreate();
    expect(await listAllDocuments(context)).toHaveLength(1);
  });

  test('moves the focus to the next field from the return key', async () => {
    await openForm();

    fireEvent(screen.getByLabelText('Project name'), 'submitEditing');

    await waitFor(() => expect(getFocusedLabel()).toBe('Site address'));
  });

  test('asks before typed text is discarded', async () => {
    await openForm();
    await typeText('Title', 'Roof repair');

    await press('Go back');
    await press('Keep editing');

    expect(await screen.findByDisplayValue('Roof repair')).toBeOnTheScreen();
  });
});

describe('a built-in template', () => {
  test('is found by a synonym', async () => {
    await openForm();
    await press(/^Choose a template/);

    await typeText('Search job or trade', 'water-fed');

    expect(await screen.findByRole('button', { name: /^Window and gutter cleaning/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Flat roof repair/ })).toBeNull();
  });

  test('fills an empty title', async () => {
    await openForm();
    await previewTemplate();
    await confirmTemplate();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Flat roof repair');
  });

  test('moves the focus to the first empty field', async () => {
    await openForm();
    await previewTemplate();
    await confirmTemplate();
    await waitFor(() => expect(getFocusedLabel()).toBe('Project name'));
  });

  test('keeps the author’s own title', async () => {
    await openForm();
    await typeText('Title', 'Gym roof');
    await previewTemplate();
    await confirmTemplate();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Gym roof');
  });

  test('makes only its ticked hazards Applicable', async () => {
    const context = await openForm();
    await previewTemplate();
    await press('Fall from an open edge', 'checkbox');
    const tickedCount = screen.getAllByRole('checkbox', { checked: true }).length;
    await confirmTemplate();

    const { hazards } = await createAndReadDraft(context);

    expect(filterHazards(hazards, 'Applicable')).toHaveLength(tickedCount);
    expect(hazards.find(({ id }) => id === OPEN_EDGE_ID).applicability).toBe('Unanswered');
  });

  test('adds nothing once it has been removed', async () => {
    const context = await openForm();
    await previewTemplate();
    await confirmTemplate();
    await press('Remove template');
    await typeText('Title', 'Gym roof');

    expect((await createAndReadDraft(context)).methodSteps).toEqual([]);
  });
});

describe('a saved template', () => {
  async function openFormWithSavedTemplate() {
    const context = await startTestServices();
    await saveAsTemplate(context, await createApprovedDocument(context), 'Our roof method');
    return openForm(context);
  }

  test('brings its hazards to the new document', async () => {
    const context = await openFormWithSavedTemplate();
    await previewTemplate(/^Our roof method,/);
    await confirmTemplate();

    const { hazards } = await createAndReadDraft(context);

    expect(filterHazards(hazards, 'Applicable').map(({ id }) => id)).toEqual([OPEN_EDGE_ID]);
  });

  test('can be renamed', async () => {
    await openFormWithSavedTemplate();
    await press(/^Choose a template/);

    await press('Options for Our roof method');
    await press('Rename');
    await typeText('Template name', 'Felt roofs');
    await press('Save');

    expect(await screen.findByRole('button', { name: /^Felt roofs,/ })).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await openFormWithSavedTemplate();
    await press(/^Choose a template/);

    await press('Options for Our roof method');
    await press('Delete');
    await press('Delete template');

    await waitFor(() =>
      expect(screen.queryByText('Your templates', { includeHiddenElements: true })).not.toBeOnTheScreen(),
    );
  });
});

describe('a duplicate', () => {
  async function openDuplicateForm() {
    const context = await startTestServices();
    await createApprovedDocument(context, { type: 'JHA' });
    await renderApp(context);
    await openDocument();
    await press('Duplicate');
    await screen.findByLabelText('Title');
    return context;
  }

  test('starts with the type and title, and without the previous job’s details', async () => {
    const { document } = await createAndReadDraft(await openDuplicateForm());
    expect(document).toMatchObject({
      ref: 'DOC-0002-v1',
      type: 'JHA',
      title: 'Roof repair',
      projectName: '',
      siteAddress: '',
      client: '',
      startDate: '2027-01-10',
    });
  });

  test('keeps the hazards', async () => {
    const { hazards } = await createAndReadDraft(await openDuplicateForm());
    expect(filterHazards(hazards, 'Applicable').map(({ id }) => id)).toEqual([OPEN_EDGE_ID]);
  });

  test('is created once by a double tap', async () => {
    const context = await openDuplicateForm();
    await doublePressCreate();
    expect(await listAllDocuments(context)).toHaveLength(2);
  });

  test('leaves only its own overview between the wizard and Home', async () => {
    await createAndReadDraft(await openDuplicateForm());

    await press('Go back');
    await screen.findByText('DOC-0002-v1');
    await press('Go back');

    expect(await screen.findByRole('button', { name: 'New document' })).toBeOnTheScreen();
  });
});
