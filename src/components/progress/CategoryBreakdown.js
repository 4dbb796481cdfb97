import { CATEGORY_ICONS, CATEGORY_LABELS } from '../../copy/labels';
import { formatCount } from '../../copy/phrases';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';

/** `totals` is sorted by points, largest first. */
export function CategoryBreakdown({ totals }) {
  return (
    <Card title="Where your care went" titleVariant="largeStrong">
      {totals.map(({ category, points }) => (
        <Row
          key={category}
          gap="md"
          accessible
          aria-label={`${CATEGORY_LABELS[category]}: ${formatCount(points, 'point')}`}
        >
          <Icon name={CATEGORY_ICONS[category]} tone="accentText" />
          <Column gap="xs" isFlexible>
            <Row isSpread isWrapping>
              <AppText variant="smallStrong">{CATEGORY_LABELS[category]}</AppText>
              <AppText variant="small" tone="textMuted">
                {formatCount(points, 'pt')}
              </AppText>
            </Row>
            <ProgressBar fraction={points / totals[0].points} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}
