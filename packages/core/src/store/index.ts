export * from './createOperator';
export { useAppDispatch, useAppSelector, useAppStore, useOperator } from './hooks';
export { ownerOpened, storageLoaded } from './lifecycleActions';
export * from './localTable';
export * from './OperatorProvider';
export { rootReducer } from './rootReducer';
export * from './serverApi';
export * from './startOperator';
export type * from './types';
