import { useAppDispatch } from '../../store/hooks';
import { changePlan, type PlanChangeFields } from '../../store/planChanges/thunks';
import { toastShown } from '../../store/toast/slice';

/** Returns a function that makes a change and confirms it with `message`. */
export function useChangePlan(): (fields: PlanChangeFields, message?: string) => void {
  const dispatch = useAppDispatch();
  return (fields, message) => {
    if (message !== undefined) {
      dispatch(toastShown({ message, tone: 'success' }));
    }
    void dispatch(changePlan(fields));
  };
}
