"""The demo's invented creators and partners, by account key."""

from dataclasses import dataclass

ALL_INTERESTS = "dining spa nightlife fashion wellness events"


@dataclass(frozen=True)
class CreatorPlan:
    display_name: str
    handle: str
    follower_count: int
    portrait_number: int
    interests: str = ALL_INTERESTS
    city: str = "bucuresti"


@dataclass(frozen=True)
class PartnerPlan:
    name: str
    address: str
    cover: str
    city: str = "bucuresti"
    type: str = "venue"


VERIFIED_CREATORS = {
    "creator": CreatorPlan("Ioana M.", "serile.ioanei", 12_500, 1),
    "mara": CreatorPlan("Mara D.", "mara.laluna", 28_000, 2, "dining fashion events"),
    "radu": CreatorPlan("Radu P.", "radu.gusta", 9_400, 3, "dining nightlife events"),
    "sofia": CreatorPlan("Sofia T.", "sofia.pe.indelete", 17_300, 4, "dining spa wellness"),
    "victor": CreatorPlan("Victor A.", "victor.dupa.apus", 41_200, 6, "dining nightlife"),
    "daria": CreatorPlan("Daria N.", "jurnalul.dariei", 7_800, 7, "dining spa fashion"),
    "newCreator": CreatorPlan("Ilinca S.", "ilinca.in.oras", 6_100, 5, "dining wellness"),
    "emptyCityCreator": CreatorPlan("Anca B.", "anca.de.la.munte", 5_200, 8, city="brasov"),
    "former": CreatorPlan("Oana G.", "oana.a.plecat", 4_400, 7, "spa"),
    "suspendedCreator": CreatorPlan("Tudor V.", "tudor.oferte", 3_900, 3, "fashion"),
}
PENDING_CREATORS = {
    "applicant": CreatorPlan("Elena R.", "elena.la.masa", 14_800, 8, "dining events"),
    "matei": CreatorPlan("Matei C.", "matei.prin.cluj", 22_000, 6, "nightlife", "cluj-napoca"),
}
REJECTED_CREATOR = CreatorPlan("Bianca L.", "bianca.privat", 950, 4, "spa fashion")

VERIFIED_PARTNERS = {
    "partner": PartnerPlan("Casa Lumen", "Str. Icoanei 18", "dining-1"),
    "aria": PartnerPlan("Aria Spa", "Bd. Aviatorilor 40", "spa-1"),
    "nocturn": PartnerPlan("Bar Nocturn", "Str. Smârdan 7", "nightlife-1"),
    "armonia": PartnerPlan("Club Armonia", "Calea Victoriei 91", "events-1"),
    "prana": PartnerPlan("Studio Prana", "Str. Paris 22", "wellness-2"),
    "atelier": PartnerPlan("Atelier Smarald", "Calea Dorobanți 55", "fashion-1", type="brand"),
    "terasa": PartnerPlan("Terasa Lămâilor", "Piața Muzeului 4", "dining-3", "cluj-napoca"),
}
PENDING_PARTNER = PartnerPlan("Salon Belvedere", "Piața Unirii 3", "events-2", "timisoara")
REJECTED_PARTNER = PartnerPlan("Disco Orbit", "Bd. Mamaia 200", "nightlife-2", "constanta")
