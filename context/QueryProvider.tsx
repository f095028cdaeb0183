import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { type PropsWithChildren, type ReactElement, useEffect, useState } from "react";

import type { Me } from "@/api/generated/model";
import { createCachePersistence } from "@/api/persistence";
import { createQueryClient } from "@/api/queryClient";
import { useToast } from "@/context/ToastContext";

/** Provide the query cache of `user`. Give it a `key` that changes with the account. */
export function QueryProvider({
  user,
  children,
}: PropsWithChildren<{ user: Me | null }>): ReactElement {
  const { showToast } = useToast();
  const [queryClient] = useState(() => createQueryClient((text) => showToast(text, "error")));
  const [persistence] = useState(() => createCachePersistence(user));

  useEffect(() => persistence.enableWrites(), [persistence]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistence.options}>
      {children}
    </PersistQueryClientProvider>
  );
}
