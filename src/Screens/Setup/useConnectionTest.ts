import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import type { AccessRequest } from "../../Model/Access/accessRequest";
import type { TestStep } from "../../Model/Access/testConnection";
import { HOST_APP_NAME } from "../../Model/Format/hostLayout";
import { refreshStoredData } from "../../State/createAppStores";
import { useAppStores } from "../../State/storeHooks";

interface ConnectionTest {
  status: "idle" | "pending" | "error" | "success";
  currentStep: TestStep;
  error: Error | null;
  start(request: AccessRequest): void;
  /** Returns to `idle`. A test that is still running then saves nothing. */
  cancel(): void;
}

export function useConnectionTest(): ConnectionTest {
  const stores = useAppStores();
  const [currentStep, setCurrentStep] = useState<TestStep>("connect");
  const { status, error, variables, mutate, reset } = useMutation({
    async mutationFn({ request, controller }: { request: AccessRequest; controller: AbortController }) {
      const { signal } = controller;
      const { workspace: previousWorkspace, connect } = stores.connection.getState();
      const onStep = (step: TestStep): void => (signal.aborted ? undefined : setCurrentStep(step));
      if (!(await connect(request, { signal, onStep }))) return;
      // The same id names another face in another directory.
      if (stores.connection.getState().workspace !== previousWorkspace) stores.selection.getState().exit();
      // This also replaces a toast whose Undo belongs to the previous directory.
      stores.overlay.getState().showToast(`Connected to the ${HOST_APP_NAME} folder`);
      void refreshStoredData(stores);
    },
    // The variables hold the password.
    gcTime: 0,
  });
  return {
    status,
    currentStep,
    error,
    start(request) {
      setCurrentStep("connect");
      mutate({ request, controller: new AbortController() });
    },
    cancel() {
      variables?.controller.abort();
      reset();
    },
  };
}
