import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { PATCH_TEST_MESSAGES } from './messages';
import { useChangePlan } from './useChangePlan';

/** Takes an active, or its patch test, out of the plan for good. */
export function ReactionButton({
  stepId,
  onDone,
}: {
  stepId: string;
  onDone(): void;
}): ReactElement {
  const changePlan = useChangePlan();
  return (
    <Button
      label="My skin reacted to it"
      variant="danger"
      onPress={() => {
        onDone();
        changePlan(
          { type: 'answer_patch_test', stepId, isCalm: false },
          PATCH_TEST_MESSAGES.reacted,
        );
      }}
    />
  );
}
