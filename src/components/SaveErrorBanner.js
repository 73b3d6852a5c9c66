import { Banner } from './Banner.js';

/** Reports a failed write in a form. Renders nothing without an `error`. */
export function SaveErrorBanner({ error }) {
  if (!error) return null;
  return (
    <Banner
      tone="error"
      title="Couldn’t save"
      message="What you entered is still here. Check that your phone has free space, then try again."
    />
  );
}
