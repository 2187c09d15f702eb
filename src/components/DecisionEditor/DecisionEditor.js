import {useMemo} from 'react';
import FormScreen from 'common/Form/FormScreen';
import TextField from 'common/Form/TextField';
import useDraft from 'common/Form/useDraft';
import Notice from 'common/Notice/Notice';
import withArgumentMap from 'common/withArgumentMap/withArgumentMap';
import {computeBalance} from 'domain/balance';
import {decisionFieldsSchema, MAX_LENGTHS} from 'domain/schemas';
import useScreenNavigation from 'hooks/useScreenNavigation';
import strings from 'localization/en';
import {ROUTE_DECISION} from 'navigation/routes';
import ReviewDateField from './ReviewDateField';

const DecisionEditor = ({
  argumentMap: {decision},
  pointGraph,
  params: {questionId},
}) => {
  const {closeScreen, replaceScreen} = useScreenNavigation();
  const balance = useMemo(
    () => computeBalance(pointGraph, pointGraph.question.rootPointId),
    [pointGraph],
  );
  const {choice = '', rationale = '', reviewDueDate = null} = decision ?? {};
  const draft = useDraft({
    schema: decisionFieldsSchema,
    defaultValues: {choice, rationale, reviewDueDate},
    writeValues: (write, fields) => write('saveDecision', {questionId, fields}),
  });
  const {control, setFocus} = draft.form;

  return (
    <FormScreen
      title={decision ? strings.decision.editTitle : strings.decision.record}
      draft={draft}
      onSaved={
        decision
          ? closeScreen
          : () => replaceScreen(ROUTE_DECISION, {questionId})
      }>
      <TextField
        control={control}
        name="choice"
        label={strings.decision.choiceLabel}
        placeholder={strings.decision.choicePlaceholder}
        requiredMessage={strings.decision.choiceRequired}
        lengthLimit={MAX_LENGTHS.choice}
        autoFocus
        returnKeyType="next"
        onSubmitEditing={() => setFocus('rationale')}
      />
      <TextField
        control={control}
        name="rationale"
        size="large"
        label={strings.decision.rationaleLabel}
        placeholder={strings.decision.rationalePlaceholder}
        lengthLimit={MAX_LENGTHS.rationale}
      />
      {!decision?.reviewedAt && (
        <ReviewDateField control={control} savedDate={reviewDueDate} />
      )}
      {!decision && (
        <Notice
          icon="scale-balance"
          message={strings.decision.snapshotNotice(
            strings.balance.summary(balance),
          )}
        />
      )}
    </FormScreen>
  );
};

export default withArgumentMap(DecisionEditor);
