import { useState } from 'react';
import { v4 as uuid } from 'uuid';

/** An id that lasts as long as a form, so that saving twice makes one row. */
export const useNewId = () => useState(() => uuid())[0];
