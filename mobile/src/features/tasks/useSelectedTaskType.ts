import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { TASK_TYPES, type TaskType } from './taskRows';
import type { TaskQuery } from './useTasks';

/**
 * Returns the type in the route, or else the first that has tasks. That default is fixed by the
 * first response, so the screen does not move on when the user empties the list.
 */
export function useSelectedTaskType({ data, isFetchedAfterMount }: TaskQuery): TaskType {
  const params = useLocalSearchParams<{ type?: string }>();
  const [defaultType, setDefaultType] = useState<TaskType>();
  const firstTypeWithTasks = TASK_TYPES.find((type) => data?.pages[0]?.counts[type]);
  if (!defaultType && firstTypeWithTasks && isFetchedAfterMount) setDefaultType(firstTypeWithTasks);

  const chosenType = TASK_TYPES.find((type) => type === params.type);
  return chosenType ?? defaultType ?? firstTypeWithTasks ?? 'confirm';
}
