import { type ReactElement, useState } from 'react';
import { v7 as generateUuid } from 'uuid';

import { feedbackSchema, formatCount, getFieldErrors, MAX_FEEDBACK_LENGTH } from '@towboard/domain';

import { AppText } from '../../../components/AppText';
import { FormLayout } from '../../../components/FormLayout';
import { ListBlock, ListGroup } from '../../../components/ListGroup';
import { TextField } from '../../../components/TextField';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useAppDispatch } from '../../../hooks/useStore';
import { sendFeedback } from '../thunks';

export function FeedbackScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const [id] = useState(() => generateUuid());
  const [body, setBody] = useState('');
  const { data, error } = feedbackSchema.safeParse({ id, body });
  const submission = useFormSubmission(data, feedback => dispatch(sendFeedback(feedback)));
  const hasText = body.trim() !== '';

  return (
    <FormLayout
      title="Send Feedback"
      submitLabel="Send"
      submission={submission}
      hasUnsavedChanges={hasText}
    >
      <ListGroup footer="The vendor receives this text and your company’s name, and nothing else about you.">
        <TextField
          label="Your feedback"
          multiline
          autoFocus
          value={body}
          onChangeText={setBody}
          errorMessage={submission.wasAttempted || hasText ? getFieldErrors(error).body : null}
        />
        <ListBlock>
          <AppText
            variant="small"
            color="secondaryText"
          >{`${formatCount(body.length)} of ${formatCount(MAX_FEEDBACK_LENGTH)} characters`}</AppText>
        </ListBlock>
      </ListGroup>
    </FormLayout>
  );
}
