import Button from 'common/Button/Button';
import FormScreen from 'common/Form/FormScreen';
import TextField from 'common/Form/TextField';
import useDraft from 'common/Form/useDraft';
import withArgumentMap from 'common/withArgumentMap/withArgumentMap';
import {MAX_LENGTHS, taskFieldsSchema} from 'domain/schemas';
import useScreenNavigation from 'hooks/useScreenNavigation';
import strings from 'localization/en';
import LinkedPointField from './LinkedPointField';

/** Edits `task`, or creates one that starts linked to the optional `point`. */
const TaskEditor = ({
  pointGraph,
  point,
  task,
  params: {questionId, taskId},
}) => {
  const {closeScreen} = useScreenNavigation();
  const draft = useDraft({
    schema: taskFieldsSchema,
    defaultValues: task
      ? {text: task.text, pointId: task.pointId}
      : {text: '', pointId: point?.id ?? null},
    writeValues: (write, fields) =>
      task
        ? write('saveTask', {questionId, taskId, fields})
        : write('createTask', {questionId, fields}),
  });
  const {control} = draft.form;

  const deleteTask = () =>
    draft.finishWithWrite(
      write => write('deleteTask', {questionId, taskId}),
      closeScreen,
    );

  return (
    <FormScreen
      title={task ? strings.tasks.editTitle : strings.tasks.newTitle}
      draft={draft}
      canAddAnother={!task}>
      <TextField
        control={control}
        name="text"
        label={strings.tasks.textLabel}
        placeholder={strings.tasks.textPlaceholder}
        requiredMessage={strings.tasks.textRequired}
        lengthLimit={MAX_LENGTHS.taskText}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => draft.save(closeScreen)}
      />
      <LinkedPointField
        control={control}
        pointGraph={pointGraph}
        isPointRemoved={task?.isPointRemoved}
      />
      {task && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          title={strings.tasks.delete}
          onPress={deleteTask}
        />
      )}
    </FormScreen>
  );
};

export default withArgumentMap(TaskEditor);
