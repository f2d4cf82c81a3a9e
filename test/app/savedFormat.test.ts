import {persistStore} from 'redux-persist';
import {makeStore} from '../../store';
import {newHandset} from '../support/app';
// What phones hold. If this fails, write a migration: do not edit the file.
import format1 from './savedFormat1.json';

test.each(Object.entries(format1))(
  'the %s key of format 1 opens whole',
  async (key, saved) => {
    const handset = newHandset();
    const fields = Object.entries({...saved, _persist: {version: 1}}).map(
      ([name, value]) => [name, JSON.stringify(value)],
    );
    await handset.storage.setItem(
      `persist:${key}`,
      JSON.stringify(Object.fromEntries(fields)),
    );

    const store = makeStore(handset);
    await new Promise(opened => persistStore(store, null, opened));

    expect(store.getState()[key === 'card' ? 'member' : key]).toMatchObject(
      saved,
    );
  },
);
