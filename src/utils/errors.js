const REFUSALS = ['PT403', 'PT404', 'PT409', 'PT422'];

/** An error whose message is fit to show. `field` names the form field at fault. */
export class AppError extends Error {
  constructor(message, { code, field } = {}) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

export const isRefusal = (error) => REFUSALS.includes(error?.code);

export const offlineError = () =>
  new AppError('This needs a connection. Check yours and try again.', { code: 'offline' });

export const serverError = () =>
  new AppError('The server could not finish this. Try again in a moment.', { code: 'server' });

export const messageOf = (error) =>
  error instanceof AppError ? error.message : 'Something went wrong on this device. Try again.';
