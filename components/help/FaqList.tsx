import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  Icon,
  ListGroup,
  ListRow,
  NoMatchState,
  ScrollBody,
  SearchField,
  Section,
  Text,
} from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useCurrentUser } from "@/context/SessionContext";
import { matchesSearch } from "@/utils/matchesSearch";

/** A user sees the topic named after their role, then `account`. */
const ENTRY_KEYS_BY_TOPIC = {
  creator: [
    "invitations",
    "confirmation",
    "waitlist",
    "withdrawal",
    "checkIn",
    "deliverables",
    "score",
    "hiddenPost",
  ],
  partner: ["audience", "choosingAttendees", "directContact", "changes", "rating", "reviews"],
  moderator: ["verifying", "decidingReports", "suspending"],
  account: ["verification", "suspension", "notifications", "deletion"],
} as const;

function FaqEntry({ question, answer }: { question: string; answer: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        title={question}
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="textSecondary" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text color="textSecondary" style={styles.answer}>
          {answer}
        </Text>
      )}
    </View>
  );
}

export function FaqList(): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const [search, setSearch] = useState("");

  const sections = ([role, "account"] as const)
    .map((topic) => ({
      topic,
      entries: ENTRY_KEYS_BY_TOPIC[topic]
        .map((key) => ({
          question: t(`help.faq.${key}.question`),
          answer: t(`help.faq.${key}.answer`),
        }))
        .filter(({ question, answer }) => matchesSearch(`${question} ${answer}`, search)),
    }))
    .filter(({ entries }) => entries.length > 0);

  return (
    <ScrollBody>
      <SearchField value={search} onChangeText={setSearch} placeholder={t("help.search")} />
      {sections.map(({ topic, entries }) => (
        <Section key={topic} title={t(`help.topics.${topic}`)}>
          <ListGroup>
            {entries.map((entry) => (
              <FaqEntry key={entry.question} {...entry} />
            ))}
          </ListGroup>
        </Section>
      ))}
      {sections.length === 0 && (
        <NoMatchState message={t("help.noMatch")} onClear={() => setSearch("")} />
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ answer: { paddingHorizontal: 14, paddingBottom: spacing.lg } });
