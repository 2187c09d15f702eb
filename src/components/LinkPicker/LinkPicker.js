import {useMemo, useState} from 'react';
import LinkForm from 'common/PointPicker/LinkForm';
import withArgumentMap from 'common/withArgumentMap/withArgumentMap';
import {listChildCandidates} from 'domain/linkCandidates';
import strings from 'localization/en';

/** Links an existing point as a reason under `point`. */
const LinkPicker = ({pointGraph, point, params}) => {
  const {questionId, pointId: parentPointId} = params;
  const [kind, setKind] = useState(params.kind);
  const candidates = useMemo(
    () => listChildCandidates(pointGraph, {parentPointId, kind}),
    [pointGraph, parentPointId, kind],
  );

  return (
    <LinkForm
      texts={strings.picker.link(point.text)}
      candidates={candidates}
      kind={kind}
      writeLink={(write, childPointId) =>
        write('saveLink', {questionId, childPointId, parentPointId, kind})
      }
      onKindChange={setKind}
    />
  );
};

export default withArgumentMap(LinkPicker);
