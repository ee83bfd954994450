// Only a browser needs it.
export { Fragment as FocusTrap } from 'react';
