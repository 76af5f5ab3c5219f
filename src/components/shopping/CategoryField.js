import { CATEGORIES } from '../../config/categories';
import { capitalised } from '../../utils/text';
import ChoiceField from '../common/ChoiceField';

const OPTIONS = CATEGORIES.map((value) => ({ value, label: capitalised(value) }));

const CategoryField = (props) => <ChoiceField label="Category" options={OPTIONS} {...props} />;

export default CategoryField;
