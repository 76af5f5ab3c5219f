import Button from './Button';

/** Stars or unstars the thing called `name`. */
const Star = ({ name, isStarred, ...props }) => (
  <Button
    iconOnly
    kind="plain"
    icon={isStarred ? 'star' : 'star-outline'}
    label={`${isStarred ? 'Unstar' : 'Star'} ${name}`}
    {...props}
  />
);

export default Star;
