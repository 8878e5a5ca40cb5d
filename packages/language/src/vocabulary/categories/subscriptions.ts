import type { Topic } from '../topic.ts';

export const subscriptions: Topic = {
  things: `
    streaming, assinatura mensal, assinatura anual, assinatura digital, assinatura de app,
    assinatura de aplicativo, assinatura de jornal, assinatura de revista, clube de assinatura,
    clube do livro, clube de vinho, armazenamento na nuvem, armazenamento em nuvem,
    licença de software, antivírus, VPN, IPTV, pay-per-view,

    Netflix, Netflix.com, Netiflix, Netfix, Amazon Prime, AmazonPrime, AmazonPrimeBR, Prime Video,
    PrimeVideo, Disney Plus, DisneyPlus, Star Plus, HBO, HBO Max, HBOMax, Globoplay, Globo Play,
    Paramount, Paramount Plus, Apple TV, Discovery Plus, Telecine, Premiere, Canal Combate, DAZN,
    NBA League Pass, F1 TV, Crunchyroll, MUBI, Looke, Viki, PlayPlus, Univer Vídeo,
    Brasil Paralelo, YouTube Premium, YouTubePremium, YouTube Music, Spotify, Spotfy, Spotifay,
    Deezer, Tidal, Apple Music, Amazon Music, Audible, Storytel, Ubook, Skeelo, Kindle Unlimited,
    Scribd,

    iCloud, Apple One, Apple.com/bill, Google One, Google Drive, Google Fotos, Google Storage,
    Google Workspace, Dropbox, OneDrive, Microsoft 365, Office 365, pacote Office, Adobe,
    Creative Cloud, Photoshop, Lightroom, Canva, Canva Pro, CapCut, Figma, Notion, Evernote,
    ChatGPT, Chat GPT, ChatGPT Plus, Claude Pro, Google Gemini, Copilot, Midjourney, Perplexity,
    GitHub, NordVPN, Surfshark, Kaspersky, McAfee, Avast, 1Password, LinkedIn Premium,
    Telegram Premium, Discord Nitro, Meta Verified,

    Game Pass, GamePass, Xbox Game Pass, Xbox Live, PS Plus, PlayStation Plus,
    Nintendo Switch Online, EA Play, GeForce Now, Apple Arcade, OnlyFans, Patreon, Substack,
    Meli Mais, Uber One, Clube iFood, Rappi Prime, Rappi Pro, Clube Smiles, Clube Livelo,
    Clube Wine, TAG Livros, Leiturinha, Serasa Premium,

    SuperGrok, Cursor Pro, ElevenLabs, Suno, Grammarly, DeepL, Todoist, Trello, Slack, Bitwarden,
    LastPass, ExpressVPN, Proton, Bitdefender, PicsArt, VSCO, InShot, Remini, Strava, MyFitnessPal,
    Headspace, Lojong, Glorify, Hallow, Cifra Club, Chess.com, Truecaller, Snapchat Plus, Kocowa,
    iQIYI, DramaBox, ReelShort, Universal Plus, MGM Plus, Oldflix, Reserva Imovision, Zapping,
    Sky Mais, DirecTV Go, DGO, UFC Fight Pass, ESPN, SporTV, Nosso Futebol, Tocalivros, Everand,
    Wattpad, Privacy, Badoo, Inner Circle, sócio-torcedor, membro do canal, Glambox, Suno Research,
    Empiricus,
  `,
  merchants: `
    OpenAI, Anthropic, Google Play, Play Store, App Store, iTunes, Microsoft, Twitch, UOL,
    Folha de S.Paulo, Folha de São Paulo, Estadão, jornal O Globo, Valor Econômico,
    Gazeta do Povo, GZH, revista Veja,

    Tinder, Bumble, Happn, Grindr,
  `,
  hints: `
    assinatura, assinei, assinar, assinante, plano premium, plano anual, premium, Prime, Disney,
    YouTube, Apple, Google, Zoom, Gemini, software, nuvem, armazenamento,

    Norton,

    jornal, revista, newsletter, renovação automática,
  `,
};
