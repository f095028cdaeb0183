export { Avatar, VerifiedBadge } from "./Avatar";
export { Button, ButtonRow, TextLink } from "./Button";
export { BrandCard, Card } from "./Card";
export { Celebration } from "./Celebration";
export { Chip, ChipGroup, ChipRow, ChipSelect, type Option } from "./Chip";
export { Emblem, EmptyState, NoMatchState } from "./EmptyState";
export { ExperienceRow } from "./ExperienceRow";
export {
  CheckboxField,
  ChipField,
  MultiChipField,
  RadioField,
  SwitchField,
} from "./form/ChoiceFields";
export { CityField } from "./form/CityField";
export { DateField, TimeField } from "./form/DateTimeFields";
export { DiscardChangesSheet } from "./form/DiscardChangesSheet";
export { FieldError, FieldFrame } from "./form/Field";
export { FormBody } from "./form/FormBody";
export { PhotoField, PhotosField } from "./form/PhotoFields";
export { SelectField } from "./form/SelectField";
export { StepperField } from "./form/StepperField";
export { PasswordField, TextField } from "./form/TextField";
export { Icon, type IconName } from "./Icon";
export { IconButton } from "./IconButton";
export { ImageViewer } from "./ImageViewer";
export { Column, Row } from "./Layout";
export { IconTile, ListGroup, ListRow } from "./ListRow";
export { Notice, OfflineBanner } from "./Notice";
export { PagedList, QueryList } from "./PagedList";
export { AddPhotoTile, PhotoPermissionNotice, PhotoTile } from "./PhotoTile";
export { ProgressBar } from "./ProgressBar";
export { QueryView } from "./QueryView";
export { RemoteImage } from "./RemoteImage";
export { ScoreBars } from "./ScoreBars";
export { ActionBar, StackScreen, TabScreen } from "./Screen";
export { ScrollBody } from "./ScrollBody";
export { SearchField } from "./SearchField";
export { Section, type Action } from "./Section";
export { RadioRows, SwitchRow } from "./SelectionRows";
export { ConfirmSheet, Sheet } from "./Sheet";
export { Skeleton, SkeletonBlock, SkeletonList } from "./Skeleton";
export { Tag } from "./Tag";
export { Text } from "./Text";
export { Touchable } from "./Touchable";
