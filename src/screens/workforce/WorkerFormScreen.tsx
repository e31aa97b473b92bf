import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { ActionBar } from '@/components/common/ActionBar';
import { Button } from '@/components/common/Button';
import { FormScrollView } from '@/components/common/FormScrollView';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryScreen } from '@/components/common/QueryScreen';
import { Screen } from '@/components/common/Screen';
import { FormTextField } from '@/components/form/FormTextField';
import { WorkerFields } from '@/components/workforce/WorkerFields';
import type { Worker } from '@/domain/workforce';
import { EMPTY_WORKER_VALUES, workerFormSchema, type WorkerValues } from '@/domain/workforceForms';
import { useAction } from '@/hooks/useAction';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRunService } from '@/hooks/useRunService';
import { useEditedWorker } from '@/hooks/workforce/workerQueries';
import type { RootNavigation, ScreenProps } from '@/navigation/types';
import { createWorker, updateWorker } from '@/services/workforce/editWorkers';

export function WorkerFormScreen({ route }: ScreenProps<'WorkerForm'>) {
  const workerId = route.params?.workerId;
  const query = useEditedWorker(workerId);
  if (!workerId) return <WorkerForm worker={null} />;
  return (
    <QueryScreen title="Edit worker" query={query}>
      {(worker) => <WorkerForm worker={worker} />}
    </QueryScreen>
  );
}

function WorkerForm({ worker }: { worker: Worker | null }) {
  const navigation = useNavigation<RootNavigation>();
  const { haptics } = useDeviceServices();
  const runService = useRunService();
  const form = useForm<WorkerValues>({
    resolver: zodResolver(workerFormSchema),
    defaultValues: worker ?? EMPTY_WORKER_VALUES,
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  async function saveWorker(values: WorkerValues): Promise<void> {
    let workerId = worker?.id;
    if (workerId) await runService(updateWorker, workerId, values);
    else workerId = await runService(createWorker, values);
    markSaved();
    haptics.playFeedback('success');
    // Returns to an existing worker's screen, and replaces this form with a new worker's.
    navigation.popTo('WorkerDetail', { workerId });
  }

  const save = useAction('Could not save the worker', () => form.handleSubmit(saveWorker)());

  return (
    <Screen
      header={<NavigationHeader title={worker ? 'Edit worker' : 'Add worker'} onBack={navigation.goBack} />}
      footer={
        <ActionBar>
          <Button label="Save worker" fill loading={save.isRunning} onPress={save.run} />
        </ActionBar>
      }
    >
      <FormScrollView bottomInset={false}>
        <WorkerFields form={form} autoFocus={!worker} />
        <FormTextField
          control={form.control}
          name="notes"
          label="Notes"
          placeholder="e.g. First aider. Works Monday to Thursday."
          hint="Notes are not printed on documents."
          multiline
        />
      </FormScrollView>
    </Screen>
  );
}
