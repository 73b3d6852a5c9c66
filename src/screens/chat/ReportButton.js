import { useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { IconButton } from '../../components/IconButton.js';
import { useAppStore } from '../../hooks/useAppStore.js';

export function ReportButton({ reply, isDisabled }) {
  const reportReply = useAppStore('chatStore', (state) => state.reportReply);
  const showNotice = useAppStore('noticeStore', (state) => state.showNotice);
  const [isConfirming, setIsConfirming] = useState(false);

  async function sendReport() {
    await reportReply(reply);
    setIsConfirming(false);
    showNotice({ text: 'Thank you. We’ll look at that reply.' });
  }

  return (
    <>
      <IconButton
        icon={reply.isReported ? 'flag' : 'flag-outline'}
        label={reply.isReported ? 'Reported' : 'Report this reply'}
        variant="text"
        accent="onSurfaceVariant"
        isDisabled={isDisabled || Boolean(reply.isReported)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Report this reply?"
          message="Tell us if it seems wrong, unsafe or upsetting. The report holds only the reply, not your question or your log."
          confirmLabel="Report reply"
          failureMessage="Couldn’t send the report. Please try again."
          onConfirm={sendReport}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
