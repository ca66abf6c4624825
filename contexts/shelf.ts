import { useServices, useWatch } from './services';

export const useShelf = () => useWatch(useServices().shelves);

export const useSummaries = () => useWatch(useShelf().summaries);
