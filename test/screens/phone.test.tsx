// One file, since each would load React Native anew.
import './every-screen';
import './owner';
import './support';
import './till';
import './vault';
