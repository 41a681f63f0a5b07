import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';

import {useColor} from '../theme/themeContext';

/** Decorative: the control or row around it carries the accessibility label. */
const Icon = ({name, size = 24, color = 'text', style}) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={size}
    color={useColor(color)}
    style={style}
  />
);

export default Icon;
