import { Stack } from "@/navigation/Stack";
import { GuidelinesScreen } from "@/screens/account/GuidelinesScreen";
import { HelpCenterScreen } from "@/screens/account/HelpCenterScreen";
import { NewTicketScreen } from "@/screens/account/NewTicketScreen";
import { TicketScreen } from "@/screens/account/TicketScreen";

export type HelpStackParamList = {
  HelpCenter: undefined;
  Guidelines: undefined;
  NewTicket: undefined;
  Ticket: { ticketId: string };
};

export const helpScreens = (
  <Stack.Group>
    <Stack.Screen name="HelpCenter" component={HelpCenterScreen} />
    <Stack.Screen name="Guidelines" component={GuidelinesScreen} />
    <Stack.Screen name="NewTicket" component={NewTicketScreen} />
    <Stack.Screen name="Ticket" component={TicketScreen} />
  </Stack.Group>
);
