import { View } from 'react-native';
import { useActions } from '../../hooks/useAppStore';
import { usePalette } from '../../hooks/usePalette';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ProgressBar } from '../common/ProgressBar';

const JOB_TEXT = {
  backup: {
    icon: 'cloud-upload-outline',
    title: 'Backing up',
    message: 'Saving to a private space in your own Google Drive. Keep the app open.',
  },
  restore: {
    icon: 'cloud-download-outline',
    title: 'Restoring',
    message: 'Nothing on this phone changes until everything has arrived. Keep the app open.',
  },
};

/** The part of the bar that each phase fills; a backup and a restore order them differently. */
const PHASE_RANGES = {
  backup: {
    preparing: [0.04, 0.04],
    photos: [0.05, 0.8],
    records: [0.8, 0.95],
    finishing: [0.97, 1],
  },
  restore: {
    preparing: [0.04, 0.04],
    records: [0.05, 0.2],
    photos: [0.2, 0.95],
    finishing: [0.97, 1],
  },
};

const PHASE_LABELS = {
  preparing: 'Getting ready',
  records: 'Routines, check-ins and logs',
  finishing: 'Finishing up',
};

export function JobProgressCard({ job }) {
  const { cancelBackupJob } = useActions();
  const { phase, completed = 0, total = 1 } = job.progress;
  const [start, end] = PHASE_RANGES[job.kind][phase];
  const label = phase === 'photos' ? `Photo ${completed + 1} of ${total}` : PHASE_LABELS[phase];
  const { title } = JOB_TEXT[job.kind];

  return (
    <EmptyState {...JOB_TEXT[job.kind]} colors={usePalette().light} isAnnounced>
      <View accessible role="progressbar" aria-label={title} aria-valuetext={label}>
        <ProgressBar fraction={start + ((end - start) * completed) / total} />
      </View>
      <AppText variant="caption" tone="textMuted" isCentered>
        {label}
      </AppText>
      <Button label="Cancel" variant="secondary" onPress={cancelBackupJob} />
    </EmptyState>
  );
}
