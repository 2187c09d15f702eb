import fc from 'fast-check';
import {IMPORTANCE_VALUES, LinkKind} from 'domain/records';
import {buildArgumentMap} from './builders';

/** Every property test uses this seed, so a failure repeats on each run. */
export const PROPERTY_SEED = 20250101;

export const kindArbitrary = fc.constantFrom(...Object.values(LinkKind));

export const importanceArbitrary = fc.constantFrom(...IMPORTANCE_VALUES);

const pointPlanArbitrary = fc.record({
  importance: importanceArbitrary,
  parents: fc.array(fc.tuple(fc.nat(), kindArbitrary), {maxLength: 3}),
});

/** Up to 12 point plans for `buildPlannedMap`; the first is the root. */
export const mapPlanArbitrary = fc.array(pointPlanArbitrary, {
  minLength: 1,
  maxLength: 12,
});

/** Builds a valid map: a parent always precedes its child, so none is a cycle. */
export const buildPlannedMap = (mapPlan, questionId = 'question') => {
  const getPointId = index => `${questionId}-point-${index}`;
  const listParentLinks = ({parents}, index) => {
    const kindsByParentId = new Map(
      parents.map(([number, kind]) => [getPointId(number % index), kind]),
    );
    return [...kindsByParentId].map(([parentPointId, kind]) => ({
      childPointId: getPointId(index),
      parentPointId,
      kind,
    }));
  };
  return buildArgumentMap({
    question: {id: questionId},
    points: mapPlan.map(({importance}, index) => ({
      id: getPointId(index),
      importance,
    })),
    links: mapPlan.flatMap((pointPlan, index) =>
      index === 0 ? [] : listParentLinks(pointPlan, index),
    ),
  });
};

/** Valid argument maps with shared and unattached points. */
export const argumentMapArbitrary = mapPlanArbitrary.map(mapPlan =>
  buildPlannedMap(mapPlan),
);

/** `assertProperty(...arbitraries, predicate)` with the fixed seed. */
export const assertProperty = (...propertyArguments) =>
  fc.assert(fc.property(...propertyArguments), {
    seed: PROPERTY_SEED,
    numRuns: 300,
  });
