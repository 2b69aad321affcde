// Lets a ringing call put open sheets aside: they are drawn above everything, and would cover Accept.
import { createContext, useContext } from 'react';
import { create } from 'zustand';

const useHold = create(() => ({ held: false }));

export const holdModals = (held: boolean): void => useHold.setState({ held });

/** True inside the call layer, whose own sheets are never put aside. */
export const InCallLayer = createContext(false);

export function useModalsHeld(): boolean {
  const exempt = useContext(InCallLayer);
  return useHold(({ held }) => held) && !exempt;
}
