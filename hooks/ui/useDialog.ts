import { without } from 'es-toolkit/array/without';
import { create } from 'zustand';

interface DialogText {
  title: string;
  message?: string;
  cancelLabel?: string;
}

interface ConfirmOptions extends DialogText {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface ChooseOptions<Value> extends DialogText {
  choices: readonly { value: Value; label: string; isDestructive?: boolean }[];
}

export interface DialogRequest extends ChooseOptions<unknown> {
  /** `choiceIndex` is null when the user cancels. */
  resolveChoice: (choiceIndex: number | null) => void;
}

const useDialogStore = create<{ queue: DialogRequest[] }>(() => ({ queue: [] }));

/** Resolves with the chosen value, or null when the user cancels. */
function choose<const Value>(options: ChooseOptions<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const request: DialogRequest = {
      ...options,
      resolveChoice: (choiceIndex) => {
        useDialogStore.setState(({ queue }) => ({ queue: without(queue, request) }));
        const choice = choiceIndex === null ? undefined : options.choices[choiceIndex];
        resolve(choice ? choice.value : null);
      },
    };
    useDialogStore.setState(({ queue }) => ({ queue: [...queue, request] }));
  });
}

async function confirm({ confirmLabel, isDestructive, ...text }: ConfirmOptions): Promise<boolean> {
  const choice = await choose({
    ...text,
    choices: [{ value: true, label: confirmLabel, isDestructive }],
  });
  return choice === true;
}

const dialogActions = { confirm, choose };

export function useDialog(): typeof dialogActions {
  return dialogActions;
}

export function useCurrentDialog(): DialogRequest | undefined {
  return useDialogStore((state) => state.queue[0]);
}

export function cancelDialogs(): void {
  for (const request of useDialogStore.getState().queue) request.resolveChoice(null);
}
