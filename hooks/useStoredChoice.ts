import AsyncStorage from "@react-native-async-storage/async-storage";
import { useCallback, useEffect, useState } from "react";

/**
 * Keep one of `choices` in AsyncStorage under `storageKey`.
 *
 * The value is `undefined` until storage is read, and `defaultChoice` if nothing valid is stored.
 */
export function useStoredChoice<TChoice extends string>(
  storageKey: string,
  choices: readonly TChoice[],
  defaultChoice: TChoice,
): [TChoice | undefined, (choice: TChoice) => void] {
  const [choice, setChoice] = useState<TChoice>();

  useEffect(() => {
    AsyncStorage.getItem(storageKey).then(
      (storedValue) => setChoice(choices.find((value) => value === storedValue) ?? defaultChoice),
      () => setChoice(defaultChoice),
    );
  }, [storageKey, choices, defaultChoice]);

  const storeChoice = useCallback(
    (nextChoice: TChoice): void => {
      setChoice(nextChoice);
      void AsyncStorage.setItem(storageKey, nextChoice);
    },
    [storageKey],
  );

  return [choice, storeChoice];
}
