import {waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {createLinkService} from '../../src/device/links.service';

test('a link is tried even when the phone says that it cannot open it', async () => {
  Linking.canOpenURL.mockResolvedValue(false);
  await createLinkService().open('medication://');
  expect(Linking.openURL).toHaveBeenCalledWith('medication://');
});

test('the link that started the app goes to the first handler only', async () => {
  Linking.getInitialURL.mockResolvedValue('nazuna://card');
  const links = createLinkService();
  const [first, second] = [jest.fn(), jest.fn()];
  links.onLink(first);
  links.onLink(second);
  await waitFor(() => expect(first).toHaveBeenCalledWith('nazuna://card'));
  expect(second).not.toHaveBeenCalled();
});
