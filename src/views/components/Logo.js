import Svg, {Circle, Path} from 'react-native-svg';

import {useColor} from '../theme/themeContext';

const Logo = ({size, color}) => {
  const stroke = useColor(color);
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 96 96"
      fill="none"
      stroke={stroke}
      strokeWidth={7}
      strokeLinecap="round"
      strokeLinejoin="round">
      <Path d="M48 10a38 38 0 1 1 0 76H16a6 6 0 0 1-6-6V48a38 38 0 0 1 38-38z" />
      <Path strokeWidth={5.5} d="M31 54C38 30 46 40 48 48S58 66 65 42" />
      <Circle cx={30} cy={56} r={3.6} fill={stroke} />
      <Circle cx={66} cy={40} r={3.6} fill={stroke} />
    </Svg>
  );
};

export default Logo;
