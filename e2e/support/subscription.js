import { tapControl } from './app.js';

/** Calls a command of dev/fakeBilling.js. */
export const runBillingCommand = (page, commandName, argument) =>
  page.evaluate(
    ([name, value]) => window.fennletServices.billing[name](value),
    [commandName, argument],
  );

export const openPaywallFromSettings = (page) => tapControl(page, /^Get Fennlet Pro/);

export const tapSubscribe = (page) => tapControl(page, /^Subscribe for/);
