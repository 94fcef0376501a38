import { getErrorText } from '@fiveline/client/presentation/errorText.js';
import { ERROR_CODES } from '@fiveline/contract/errors.js';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/device/deviceSlice';
import Button from './Button';
import ErrorText from './ErrorText';

/** Runs `request`, a result of `useAsyncAction`, and shows why it failed or cannot run. */
export default function RequestButton({ request, failureText, isDisabled, ...buttonProps }) {
  const isOnline = useSelector(selectIsOnline);
  const error = isOnline ? request.error : { code: ERROR_CODES.noConnection };

  return (
    <>
      <ErrorText isCentered>{error && getErrorText(error, failureText)}</ErrorText>
      <Button
        {...buttonProps}
        isDisabled={isDisabled || !isOnline}
        isLoading={request.isPending}
        onPress={request.runAction}
      />
    </>
  );
}
