import {useRef} from 'react';

import Row from './Row';
import RowGroup from './RowGroup';
import Sheet from './Sheet';

/** A menu of Row props; falsy entries are skipped. An action runs once the sheet has closed. */
const ActionSheet = ({actions, onClose, ...sheetProps}) => {
  const chosenAction = useRef(null);

  const runChosenAction = () => {
    chosenAction.current?.onPress();
    chosenAction.current = null;
  };

  return (
    <Sheet onClose={onClose} onHidden={runChosenAction} {...sheetProps}>
      <RowGroup>
        {actions.filter(Boolean).map(action => (
          <Row
            key={action.title}
            trailing={null}
            {...action}
            onPress={() => {
              chosenAction.current = action;
              onClose();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
};

export default ActionSheet;
