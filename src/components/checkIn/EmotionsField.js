import { useController } from 'react-hook-form';
import { capitalize } from '../../copy/phrases';
import { EMOTIONS } from '../../domain/enums';
import { toggleItem } from '../../domain/lists';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Row } from '../common/Layout';

export function EmotionsField({ control }) {
  const { field } = useController({ control, name: 'emotions' });
  return (
    <Card title="Feeling">
      <Row isWrapping>
        {EMOTIONS.map((emotion) => (
          <Chip
            key={emotion}
            label={capitalize(emotion)}
            isSelected={field.value.includes(emotion)}
            onPress={() => field.onChange(toggleItem(field.value, emotion))}
          />
        ))}
      </Row>
    </Card>
  );
}
