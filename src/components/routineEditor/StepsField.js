import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_STEP_COUNT } from '../../domain/limits';
import { useStepEditor } from '../../hooks/useStepEditor';
import { spacing } from '../../styles/spacing';
import { ActionSheet } from '../common/ActionSheet';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FieldError } from '../common/ErrorText';
import { getMoveActions, SortableList } from '../common/SortableList';
import { LightPreview } from './LightPreview';
import { StepEditorContext, StepRow } from './StepRow';

function renderStepRow({ item: stepId }) {
  return <StepRow stepId={stepId} />;
}

export function StepsField({ control }) {
  const editor = useStepEditor(control);
  const [menuStepId, setMenuStepId] = useState(null);
  const ids = editor.steps.map((step) => step.id);

  function openMenu(stepId) {
    if (ids.length > 1) setMenuStepId(stepId);
  }

  return (
    <Card title="Steps">
      <AppText variant="small" tone="textMuted" style={styles.hint}>
        On a hard day, which would you keep? Mark those Light.
      </AppText>
      <View style={styles.list}>
        <StepEditorContext value={{ ...editor, openMenu }}>
          <SortableList ids={ids} renderItem={renderStepRow} onReorder={editor.reorderSteps} />
        </StepEditorContext>
      </View>
      {editor.errorMessage && <FieldError message={editor.errorMessage} />}
      {editor.canAddStep ? (
        <Button
          label="Add a step"
          icon="add"
          variant="link"
          onPress={() => editor.insertStep(ids.length)}
          style={styles.addButton}
        />
      ) : (
        <AppText variant="small" tone="textMuted">
          A routine holds up to {MAX_STEP_COUNT} steps.
        </AppText>
      )}
      <LightPreview steps={editor.steps} />
      {menuStepId && (
        <ActionSheet
          title={`Step ${ids.indexOf(menuStepId) + 1}`}
          actions={getMoveActions(ids, menuStepId, editor.reorderSteps)}
          onClose={() => setMenuStepId(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: { marginVertical: -spacing.sm },
  list: { marginHorizontal: -spacing.md },
  addButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
