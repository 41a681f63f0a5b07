import {setUpViews} from '../../support/renderView';

import {screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import Button from '../../../src/views/components/Button';
import {usePermission} from '../../../src/views/hooks/usePermission';
import {pressButton} from '../../support/pressButton';

const context = setUpViews();

const StatusText = () => <Text>{usePermission('camera').status}</Text>;

const RequestButton = () => (
  <Button label="Allow" onPress={usePermission('camera').requestPermission} />
);

test("one view's request updates the status in another", async () => {
  context.phone.platform.permissions.setStatus('camera', 'undetermined');
  await context.renderView(
    <>
      <StatusText />
      <RequestButton />
    </>,
  );
  await screen.findByText('undetermined');

  await pressButton('Allow');

  expect(screen.getByText('granted')).toBeOnTheScreen();
});
