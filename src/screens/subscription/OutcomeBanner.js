import { Banner } from '../../components/Banner.js';

const BANNERS_BY_OUTCOME = {
  pending: {
    icon: 'timer-sand',
    title: 'Waiting for approval',
    message: 'Pro starts by itself once the purchase is approved.',
  },
  cancelled: { title: 'Purchase cancelled', message: 'You haven’t been charged.' },
  failed: {
    tone: 'error',
    title: 'The purchase didn’t go through',
    message: 'Check your connection and payment method, then try again.',
  },
  unverified: {
    tone: 'warning',
    title: 'Couldn’t confirm the purchase',
    message: 'If you were charged, tap Restore purchases in a moment.',
  },
  restored: { tone: 'success', title: 'Fennlet Pro is restored' },
  nothingToRestore: {
    tone: 'warning',
    title: 'Nothing to restore',
    message: 'The store account on this phone has no active subscription.',
  },
  restoreFailed: {
    tone: 'error',
    title: 'Couldn’t restore purchases',
    message: 'Check your connection, then try again.',
  },
};

/** Shows the outcome of a purchase or a restore. Renders nothing without an `outcome`. */
export function OutcomeBanner({ outcome }) {
  return outcome ? <Banner {...BANNERS_BY_OUTCOME[outcome]} /> : null;
}
