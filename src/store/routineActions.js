import { v4 as createUuid } from 'uuid';
import { AppError } from '../domain/errors';
import { getNextOrder, hasReachedRoutineLimit } from '../domain/routines';

/** Saves the fields that `getChanges({ routines, deletedRoutines })` returns. */
export function writeRoutineList({ set, get, enqueueWrite }, getChanges) {
  return enqueueWrite(async () => {
    const { routines, deletedRoutines, repository, loadStatus } = get();
    if (loadStatus !== 'ready') throw new Error(`cannot save routines in loadStatus ${loadStatus}`);
    const current = { routines, deletedRoutines };
    const routineList = { ...current, ...getChanges(current) };
    await repository.saveRoutineList(routineList);
    set(routineList);
  });
}

export function createRoutineActions(context) {
  const getTimestamp = () => context.services.clock.getNow().toISOString();

  /** Resolves to whether the reminder of `routineId` could not be scheduled. */
  async function writeAndReconcile(routineId, getChanges) {
    await writeRoutineList(context, getChanges);
    await context.get().actions.reconcileReminders();
    return { isReminderUnscheduled: context.get().unscheduledRoutineIds.includes(routineId) };
  }

  function createRoutine(fields) {
    const id = createUuid();
    return writeAndReconcile(id, ({ routines }) => {
      if (hasReachedRoutineLimit(routines)) {
        throw new AppError('routineLimit', `routine count ${routines.length} is at the limit`);
      }
      const createdAt = getTimestamp();
      const routine = {
        ...fields,
        id,
        order: getNextOrder(routines),
        archived: false,
        createdAt,
        updatedAt: createdAt,
      };
      return { routines: [...routines, routine] };
    });
  }

  function updateRoutine(routineId, changes) {
    return writeAndReconcile(routineId, ({ routines }) => ({
      routines: routines.map((routine) =>
        routine.id === routineId ? { ...routine, ...changes, updatedAt: getTimestamp() } : routine,
      ),
    }));
  }

  function deleteRoutine(routineId) {
    return writeAndReconcile(routineId, ({ routines, deletedRoutines }) => {
      const tombstones = routines
        .filter(({ id }) => id === routineId)
        .map(({ id, name }) => ({ id, name, deletedAt: getTimestamp() }));
      return {
        routines: routines.filter(({ id }) => id !== routineId),
        deletedRoutines: [...deletedRoutines, ...tombstones],
      };
    });
  }

  /** `orderedIds` holds the routines of one time of day; `order` is compared only within it. */
  function reorderRoutines(orderedIds) {
    return writeRoutineList(context, ({ routines }) => ({
      routines: routines.map((routine) => {
        const order = orderedIds.indexOf(routine.id);
        return order === -1 ? routine : { ...routine, order };
      }),
    }));
  }

  return { createRoutine, updateRoutine, deleteRoutine, reorderRoutines };
}
