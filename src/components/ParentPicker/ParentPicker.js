import {useMemo, useState} from 'react';
import LinkForm from 'common/PointPicker/LinkForm';
import withArgumentMap from 'common/withArgumentMap/withArgumentMap';
import {listParentCandidates} from 'domain/linkCandidates';
import strings from 'localization/en';

/** Moves the link `linkId` of `point` to another parent, or attaches `point`. */
const ParentPicker = ({pointGraph, point, params}) => {
  const {questionId, pointId: childPointId, linkId} = params;
  const [kind, setKind] = useState(params.kind);
  const candidates = useMemo(
    () => listParentCandidates(pointGraph, childPointId),
    [pointGraph, childPointId],
  );

  const writeLink = (write, parentPointId) =>
    linkId
      ? write('moveLink', {questionId, linkId, parentPointId, kind})
      : write('saveLink', {questionId, childPointId, parentPointId, kind});

  return (
    <LinkForm
      texts={
        linkId
          ? strings.picker.move(point.text)
          : strings.picker.attach(point.text)
      }
      candidates={candidates}
      kind={kind}
      writeLink={writeLink}
      onKindChange={setKind}
    />
  );
};

export default withArgumentMap(ParentPicker);
