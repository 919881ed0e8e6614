import { createContext, useContext } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppStore, Operator } from './createOperator';
import type { AppDispatch, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export const OperatorContext = createContext<Operator | null>(null);

/** Gives an effect the services and the listener middleware. */
export function useOperator(): Operator {
  const operator = useContext(OperatorContext);
  if (operator === null) {
    throw new Error('useOperator requires an OperatorProvider');
  }
  return operator;
}
