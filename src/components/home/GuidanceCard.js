import { useState } from 'react';
import { getGuidanceMessage } from '../../copy/guidanceText';
import { VERSION_LABELS } from '../../copy/labels';
import { Button } from '../common/Button';
import { IllustratedCard } from '../version/IllustratedCard';
import { GuidanceSheet } from './GuidanceSheet';

export function GuidanceCard({ checkIn, guidance }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const question = `Why ${VERSION_LABELS[guidance.version]}?`;
  return (
    <IllustratedCard version={guidance.version} {...getGuidanceMessage(checkIn, guidance)}>
      <Button label={question} variant="surface" isCompact onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <GuidanceSheet
          title={question}
          checkIn={checkIn}
          guidance={guidance}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </IllustratedCard>
  );
}

export function CheckInPromptCard({ isToday, onCheckIn }) {
  return (
    <IllustratedCard
      version="full"
      headline={isToday ? 'How are you today?' : 'How was this day?'}
      line={isToday ? 'Check in to tailor today' : 'You can still check in for it'}
    >
      <Button label="Check in" isCompact onPress={onCheckIn} />
    </IllustratedCard>
  );
}
