import {AppError, ErrorCode} from 'domain/errorCodes';

const WRITE_METHOD_PATTERN =
  /^(create|rename|save|set|move|delete|restore|import)/;

// React cannot render an object as a child, so this title crashes its row.
const MALFORMED_SUMMARY = {
  id: 'malformed',
  title: {},
  updatedAt: new Date().toISOString(),
  pointCount: 1,
  openTaskCount: 0,
  forTotal: 0,
  againstTotal: 0,
  decision: null,
};

const rejectCall = () => Promise.reject(new Error('Injected fault'));

const createRejectingMethod = code => () =>
  Promise.reject(new AppError(code, 'Injected fault'));

const hangCall = () => new Promise(() => {});

/** Returns a method that runs `firstMethod` once, then `laterMethod`. */
const switchAfterFirstCall = (firstMethod, laterMethod) => {
  let callCount = 0;
  return (...parameters) => {
    callCount += 1;
    return (callCount === 1 ? firstMethod : laterMethod)(...parameters);
  };
};

/** The faults written `EFFECT:METHOD`. Each maps a method to its replacement. */
const METHOD_EFFECTS = {
  fail: () => rejectCall,
  failOnce: method => switchAfterFirstCall(rejectCall, method),
  failAfterFirst: method => switchAfterFirstCall(method, rejectCall),
  hang: () => hangCall,
  hangAfterFirst: method => switchAfterFirstCall(method, hangCall),
};

const replaceMatchPointIds = searchPoints => async input => {
  const page = await searchPoints(input);
  const matches = page.matches.map(match => ({
    ...match,
    pointId: `deleted-${match.pointId}`,
  }));
  return {...page, matches};
};

/** The faults written as one word, as `[methodName, effect]`. */
const NAMED_FAULTS = {
  corrupt: ['open', () => createRejectingMethod(ErrorCode.DATABASE_CORRUPT)],
  tooNew: ['open', () => createRejectingMethod(ErrorCode.DATABASE_TOO_NEW)],
  missing: ['getArgumentMap', () => async () => null],
  missingPoint: ['searchPoints', replaceMatchPointIds],
  backupTooLarge: [
    'saveTextFile',
    () => createRejectingMethod(ErrorCode.BACKUP_TOO_LARGE),
  ],
  crash: ['listQuestionSummaries', () => async () => [MALFORMED_SUMMARY]],
};

const parseFault = fault => {
  const [effectName, target] = fault.split(':');
  return NAMED_FAULTS[fault] ?? [target, METHOD_EFFECTS[effectName]];
};

const replaceMethods = (service, methodNames, effect) => ({
  ...service,
  ...Object.fromEntries(
    methodNames
      .filter(methodName => methodName in service)
      .map(methodName => [methodName, effect(service[methodName])]),
  ),
});

const injectFault = ({dataStore, fileService}, fault) => {
  const [target, effect] = parseFault(fault);
  const methodNames =
    target === 'writes'
      ? Object.keys(dataStore).filter(name => WRITE_METHOD_PATTERN.test(name))
      : Object.keys({...dataStore, ...fileService}).filter(
          name => name === target,
        );
  if (!effect || methodNames.length === 0) {
    throw new Error(`Unknown fault "${fault}"; see docs/development.md`);
  }
  return {
    dataStore: replaceMethods(dataStore, methodNames, effect),
    fileService: replaceMethods(fileService, methodNames, effect),
  };
};

/** Returns copies of `{dataStore, fileService}` with all `faults` applied. */
export const injectFaults = (services, faults) =>
  faults.reduce(injectFault, services);
