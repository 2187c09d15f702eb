export const LoadStatus = {
  IDLE: 'idle',
  LOADING: 'loading',
  LOADED: 'loaded',
  NOT_FOUND: 'notFound',
  ERROR: 'error',
};
