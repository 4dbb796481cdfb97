import { useState } from 'react';
import { CATEGORY_LABELS } from '../../copy/labels';
import { CATEGORIES } from '../../domain/enums';
import { sortForDisplay } from '../../domain/routines';
import { useAppStore } from '../../hooks/useAppStore';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { OptionSheet } from '../common/OptionSheet';

const CATEGORY_OPTIONS = [
  { value: null, label: 'All categories' },
  ...CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] })),
];

function FilterButton({ title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const { label } = options.find((option) => option.value === value);
  return (
    <>
      <Button
        label={label}
        accessibleLabel={`${title}: ${label}`}
        variant={value ? 'primary' : 'secondary'}
        trailingIcon="chevron-down"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function HistoryFilters({ filter, onChange }) {
  const routines = useAppStore((state) => state.routines);
  const deletedRoutines = useAppStore((state) => state.deletedRoutines);
  const routineOptions = [
    { value: null, label: 'All routines' },
    ...sortForDisplay(routines).map(({ id, name, archived }) => ({
      value: id,
      label: name,
      detail: archived && 'archived',
    })),
    ...deletedRoutines.map(({ id, name }) => ({
      value: id,
      label: name,
      detail: 'deleted routine',
    })),
  ];

  return (
    <Row isWrapping>
      <FilterButton
        title="Filter by routine"
        options={routineOptions}
        value={filter.routineId}
        onChange={(routineId) => onChange({ ...filter, routineId })}
      />
      <FilterButton
        title="Filter by category"
        options={CATEGORY_OPTIONS}
        value={filter.category}
        onChange={(category) => onChange({ ...filter, category })}
      />
    </Row>
  );
}
