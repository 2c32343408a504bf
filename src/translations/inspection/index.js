import en from './en.json';
import nb from './nb.json';
import pl from './pl.json';

export default {en, nb, pl};
