@import '../../web/reactNativeRoot.css';
@import './panel/panel.css';
@import './system/system.css';
