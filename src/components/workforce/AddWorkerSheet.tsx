import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { useOverlay } from '@/components/overlay/useOverlay';
import type { Worker } from '@/domain/workforce';
import { EMPTY_WORKER_VALUES, workerFormSchema } from '@/domain/workforceForms';
import { useAction } from '@/hooks/useAction';
import { useRunService } from '@/hooks/useRunService';
import { createWorker } from '@/services/workforce/editWorkers';

import { WorkerFields } from './WorkerFields';

const DISCARD_PROMPT = {
  title: 'Discard this worker?',
  message: 'They have not been added to the register.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

interface AddWorkerSheetProps {
  visible: boolean;
  /** Also called after `onCreated`. */
  onClose: () => void;
  onCreated: (worker: Pick<Worker, 'id' | 'name'>) => void;
  onClosed?: () => void;
}

export function AddWorkerSheet({ visible, onClose, onCreated, onClosed }: AddWorkerSheetProps) {
  const runService = useRunService();
  const { confirm } = useOverlay();
  const form = useForm({ resolver: zodResolver(workerFormSchema), defaultValues: EMPTY_WORKER_VALUES });
  const { isDirty } = form.formState;

  const save = useAction('Could not save the worker', () =>
    form.handleSubmit(async (values) => {
      onCreated({ id: await runService(createWorker, values), name: values.name });
      onClose();
    })(),
  );

  const close = useAction('Could not close the form', async () => {
    if (!isDirty || (await confirm(DISCARD_PROMPT))) onClose();
  });

  return (
    <BottomSheet
      visible={visible}
      title="Add worker"
      onClose={close.run}
      onClosed={() => {
        form.reset();
        onClosed?.();
      }}
      footer={<Button label="Save worker" fill loading={save.isRunning} disabled={!visible} onPress={save.run} />}
    >
      <WorkerFields form={form} />
    </BottomSheet>
  );
}
