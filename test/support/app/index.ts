export * from './actions';
export * from './handset';
export * from './launch';
export * from './network';
export * from './registration';
