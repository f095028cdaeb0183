"""Romanian and English wording that offers money for exposure, and honest wording like it.

The patterns read folded text: lower case, no diacritics, single spaces. Every repetition is
bounded, so a search takes linear time.
"""

import re


def _join_words(alternatives: str) -> str:
    """Return a group that matches one of the comma-separated `alternatives` as whole words."""
    return rf"(?:\b(?:{'|'.join(item.strip() for item in alternatives.split(', '))})\b)"


def _compile_alternatives(*patterns: str) -> re.Pattern[str]:
    # No alternative starts at a space or between two letters, so those positions fail at once.
    return re.compile(f"(?! |(?<=[a-z])[a-z])(?:{'|'.join(patterns)})")


_NUMBER_WORD = _join_words(
    "(?:o|doua|trei|patru|cinci) (?:suta|sute|mie|mii), (?:doua|trei|patru|cinci)zeci,"
    " (?:a|one|two|three|four|five) (?:hundred|thousand), twenty, thirty, forty, fifty"
)
_DIGITS = r"(?<![\d.,])\d{1,6}(?:[., ]\d{3})?(?:[.,]\d{1,2})?k?"
_NUMBER = rf"(?:{_DIGITS}(?: ?[-–] ?\d{{1,6}})?|{_NUMBER_WORD})"
_CURRENCY = r"(?:[€$£]|(?:lei|ron|eur|euros?|usd|gbp|dolari|dollars?|bucks|pounds)\b)"
_AMOUNT = rf"(?:(?:[€$£]|\b(?:ron|eur|usd|gbp)) ?{_NUMBER}\b|{_NUMBER} ?(?:de )?{_CURRENCY})"
_MONEY = _join_words("bani, banii, cash, numerar, money, payment, plata, o suma, a fee")
_MODIFIERS = (
    _join_words(
        "cate, si, inca, pana la, intre, minim, minimum, maxim, cel putin, aproximativ, suma de,"
        " in plus, garantat, extra, an extra, another, up to, at least, around, a flat, also"
    )
    + " "
)
_SUM = rf"(?:{_MODIFIERS}){{0,2}}{_AMOUNT}"

_PUBLICATION = _join_words(
    "stor(?:y|ies|yul|yuri|yurile|ie), postar(?:e|ea|i|ii|ile|ilor), posts?, posting,"
    " reel(?:s|ul|uri)?, tiktok(?:s|uri)?, recenzi(?:e|a|i|ei|ile), reviews?, shout-?outs?"
)
_EXPOSURE = "(?:{}|{})".format(
    _PUBLICATION,
    _join_words(
        "videos?, videoclip(?:uri)?, clip(?:s|uri)?, mentiun(?:e|i), mentions?, tag(?:s|uri)?,"
        " promovar(?:e|ea|ii), promotion, continut(?:ul)?, content, vizualizari, views, urmaritori,"
        " followers, expunere, exposure, reclama, colaborare, collab(?:oration)?,"
        " deliverables?, your time, timpul tau"
    ),
)
_DETERMINER = _join_words(
    r"fiecare, fiecarei, un, o, unui, unei, orice, cele, doua, trei, patru, de, set, each, every,"
    r" an?, the, your, any, one, two, three, four, extra, short, good, positive, instagram, insta,"
    r" ig, cel mai bun, cea mai buna, best, google, 5-star, five-star, \d{1,6}(?:[-–]\d)?k?"
)
_PER = _join_words("pe, per, pentru, pt, ptr, la, in schimbul, for, in (?:exchange|return) for")
_PUBLISH = _join_words(
    "(?:daca|ca sa|sa|cand|dupa ce) (?:ne )?(?:postezi|postati|promovezi|promovati),"
    " (?:to|if you|when you|once you|after you) (?:post|promote|review|tag)"
)
_FOR_EXPOSURE = (
    rf"(?:(?: ?/ ?| (?:net |brut |extra )?{_PER}\.? )(?:{_DETERMINER} ){{0,3}}{_EXPOSURE}"
    rf"| {_PUBLISH})"
)

_CREATORS = _join_words("(?:the |our |all )?(?:creators?|influencers?), creatorii?, influencerii?")
_WE_PAY = _join_words(
    "platim, achitam, remuneram, (?:vom|putem) (?:plati|achita|remunera), platesc eu,"
    " rasplatim, recompensam,"
    " (?:we|i)(?:'ll| will| can| also| do)? (?:pay|compensate|reward), we(?:'re| are) paying,"
    " (?:happy|willing|ready) to pay"
)
_GIVE = _join_words(
    "oferim, ofer, (?:se )?ofera, dam, acordam, viram, transferam, trimitem, primesti, primiti,"
    " primeste, primesc, (?:vei|veti|va|vor) (?:primi|castiga), vom (?:oferi|da|vira|transfera),"
    " castigi, castiga, castigati, incasezi, faci, gets?, receives?, earns?, make,"
    " (?:offer|offering|give|send|transfer|wire|revolut)(?: you)?"
)
_FEE = _join_words(
    "onorari(?:u|ul|i|ile), remunerat(?:a|e|i|ie|ia)?, remunerare, honorarium, remunerat(?:ed|ion),"
    " (?:creator|influencer|appearance|attendance|talent|content|posting|collab|collaboration)"
    " fees?, (?:taxa|tarif) de (?:prezenta|postare),"
    " (?:compensati[ea]|recompensa|rasplata|bonus) (?:financiara?|baneasca|banesc|in bani|cash),"
    " (?:cash|financial|monetary) (?:bonus|reward|compensation|incentive)"
)
_ENGAGEMENT = _join_words(
    "colaborar(?:e|ea|i|ile), campani(?:e|a|i), parteneriat(?:e|ul)?, promovar(?:e|ea),"
    " postar(?:e|ea|i|ile), story(?:-?uri(?:le)?)?, recenzi(?:e|a|i), proiect, job,"
    " collab(?:s|orations?)?, campaigns?, partnerships?, promo(?:tions?)?, posts?, stories,"
    " reels?, reviews?, gigs?, opportunit(?:y|ies), sponsorships?"
)
# After a word for money, these make it a refund, a way to pay or the cost of something.
_PAYMENT_DETAIL = _join_words(r"inapoi, back, cu cardul, la, de la, at, \w{1,20}(?:ii|ului)")
_REWARDED = _join_words("(?:platit|recompensat|rasplatit)[aei]?, paid, compensated, rewarded")
_PERCENTAGE = r"(?<!\d)\d{1,2} ?%"

PAYMENT_OFFER = _compile_alternatives(
    rf"(?:{_AMOUNT}|{_MONEY}|\bpay\b|\bpaid\b|\bse plateste\b){_FOR_EXPOSURE}",
    rf"{_PUBLICATION}(?: ?[=:] ?| (?:se plateste cu|pays) ){_SUM}",
    rf"{_WE_PAY}(?:(?: cu| noi)? (?:{_SUM}|{_CREATORS}|(?:in )?{_MONEY})|{_FOR_EXPOSURE})",
    rf"{_WE_PAY} (?:bine|well|generously|you(?! back))\b",
    rf"\b(?:te|va) (?:si )?{_WE_PAY}(?! (?:noi )?\w{{1,20}}(?:ul|le|a)\b)",
    rf"{_GIVE} (?:{_SUM}|(?:{_MODIFIERS})?{_MONEY}(?! {_PAYMENT_DETAIL}))",
    r"\b(?:vei fi|veti fi|esti|sunteti|o sa fii|sa fii) (?:si |bine )?platit[aei]?\b",
    r"\b(?:get|gets|getting|you(?:'ll| will) (?:also )?be|you(?:'re| are)) (?:paid|compensated)\b",
    rf"{_CREATORS} (?:sunt|vor fi|are|will be) (?:platiti|paid|compensated)\b",
    _FEE,
    rf"{_REWARDED} (?:cu|with) {_SUM}",
    rf"\b(?:plata|platit|paid|pay|payment|rate): {_SUM}",
    rf"(?:{_ENGAGEMENT}|\b(?:this(?: one)?|it)) pays {_SUM}",
    rf"{_WE_PAY} (?:each|every|fiecare) {_PUBLICATION}",
    rf"{_AMOUNT}(?: ?/ ?| {_PER} (?:fiecare |each )?)(?:creator|influencer)\b",
    rf"\b(?:cina|dinner) \+ {_AMOUNT}",
    rf"\bcomision (?:de )?{_PERCENTAGE} din\b|\bearns? {_PERCENTAGE} commission\b",
    rf"{_ENGAGEMENT} (?:(?:este|e|sunt|va fi|vor fi|is|are|will be) )?"
    r"(?:platit[ae]?|paid|contra cost|cu plata|pe bani)\b",
    rf"\bpaid (?:instagram |brand |creator )?{_ENGAGEMENT}",
    rf"{_AMOUNT} (?:in )?(?:cash|bonus|in mana|in cont|pe revolut|via revolut|via paypal)\b",
    rf"(?:\bbonus|\bcompensation|(?:^|[.,;!+] ?|\b(?:a|flat|plus) )fee)(?::| de| of)? {_SUM}",
    rf"{_AMOUNT} an? {_EXPOSURE}(?! \w)",
    rf"\b(?:we have|there(?:'s| is)|avem|exista) (?:an? |un |si )?(?:budget|buget){_FOR_EXPOSURE}",
    r"\b(?:send|share)(?: us| me)? your (?:rate card|rates)\b",
    r"\btrimite(?:ti)?(?:-ne|-mi)? tarif(?:ul|ele) (?:tau|tale|vostru|voastre)\b",
    rf"{_ENGAGEMENT}\W{{1,3}}(?:they(?:'re| are) paying|they pay|platesc|se plateste cu) {_SUM}",
    r"(?:\+ ?|\bplus )(?:bani|cash)\b(?! bar)",
    r"\b(?:plata|payment) (?:se face |is made |is sent )?(?:dupa|after) "
    rf"(?:{_DETERMINER} ){{0,2}}(?:{_PUBLICATION}|publicare|you post)",
)

_IN_KIND = _join_words(
    "vouchere?, vouchers, credit, consumatie, reducere, discount, (?:gift ?card|card cadou), tab,"
    " meniu(?:l|ri)?, menu, cina, dinner, pranz, lunch, brunch, masaj, massage, tratament,"
    " treatment, produse, products, servicii, services, bauturi, drinks, mancare, food, haine,"
    " clothes, cumparaturi, shopping, degustare, tasting, pachet, package, cadou, gift, bilete?,"
    " tickets?, abonament, membership, taxi(?:ul)?, uber, bolt, transport(?:ul)?, travel,"
    " parcare(?:a)?, parking"
)
_VALUE = _join_words("valoare(?:a)?, valoreaza, worth, value, valued at, in limita a, costa, costs")
_GUEST_PAYS = _join_words(
    "achiti, achitati, platesti, platiti, se achita, garantie, depozit, avans, intrarea?, bacsis,"
    " you pay, bring, deposit, entry, cloakroom, garderoba, tip"
)
_SUM_NOUN = _join_words(
    "suma, bonus, plata, onorariu, remuneratie, recompensa, premiu, tarif, fee, comision, buget,"
    " jur, mult, putin"
)
_LABEL = _join_words(
    "label(?:s|led|ed)?, tag, tool, toggle, sticker, disclosure, eticheta, etichetei, mark, use,"
    " enable, turn on, optiunea, functia, mentiunea, marcajul, marcheaza, marcati, bifeaza,"
    " bifati, activeaza, activati, foloseste, folositi"
)
_DISCLOSURE = r"(?:paid (?:partnership|promotion)|parteneriat platit|colaborare platita)"
_LINKING_WORD = _join_words(
    "de, of, for, pentru, is, este, e, up to, pana la, la bar, in, la, on, to spend, de cheltuit,"
    " ca, as, an?, the, your, towards?, bar, spa, store, sub forma de, maxim, about, aproximativ"
)

# Removed from the text before `PAYMENT_OFFER` is searched.
HONEST_WORDING = _compile_alternatives(
    rf"(?:{_IN_KIND}|{_VALUE}|{_GUEST_PAYS}):? (?:{_LINKING_WORD} ){{0,3}}{_AMOUNT}",
    rf"{_AMOUNT} (?:{_LINKING_WORD} ){{0,3}}(?:{_IN_KIND}|(?:off|worth|deposit|to spend)\b)",
    rf"{_AMOUNT} de cheltuit\b",
    # "Rochie de 900 lei" states what a thing is worth, whichever noun names it.
    rf"\b(?!{_SUM_NOUN})\w{{2,20}} de (?:pana la )?{_AMOUNT}(?! ?/| pe | per | cash)",
    rf"\b(?:donam|doneaza|donates?) {_SUM}|{_AMOUNT}[^.!?]{{0,30}}? (?:to|for) charity\b",
    r"\b(?:nota de plata|worth the money|value for money)\b",
    rf"{_LABEL}[^.!?]{{0,30}}?{_DISCLOSURE}",
    rf"{_DISCLOSURE}\W{{1,3}}{_LABEL}",
    rf"[\"„“«]{_DISCLOSURE}[\"”“»]",
    r"#\w{1,60}",
    # "Apă plată" is still water, and "de post" is food for a religious fast.
    r"\bapa (?:minerala )?(?:(?:si|sau) )?plata\b",
    r"\b(?:de|in|perioada de) post\b",
    r"\bpost-\w{1,20}",
)

_NEGATOR = _join_words(
    "nu, fara, nici, nicio, niciun, niciodata, no, not, never, without, nor, cannot, nobody,"
    " nimeni, zero, (?:do|does|is|are|wo|ca)n'?t, in loc de, instead of"
)
_NEGATED_WORD = _join_words(
    "este, e, sunt, se, va, vei, te, iti, exista, avem, facem, acceptam, accepta, acceptati, cere,"
    " cereti, oferim, ofera, implica, include, presupune, vorba, despre, de, o, un, niciun, nicio,"
    " fel, a, an, any, be, is, offer, accept, involve, do, for, ask, will, one"
)

# An offer does not count when this matches the end of the text before it.
NEGATION_BEFORE = re.compile(rf"{_NEGATOR} (?:{_NEGATED_WORD} ){{0,4}}$")

# An offer does not count when this matches the start of the text after it.
NEGATION_AFTER = re.compile(
    r" (?:nu (?:este|e|sunt|se) (?:permis|accept|ofer)|(?:este|e|sunt) interzis"
    r"|(?:is|are)(?: not|n't) (?:allowed|accepted|offered|permitted)"
    r"|(?:is|are) (?:forbidden|banned|prohibited))"
)
