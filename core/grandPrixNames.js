/* Model-written names of the Grands Prix since 2010. English names come with the calendar. */

const PATTERNS = {
  fr: 'Grand Prix *',
  de: 'Großer Preis *',
  es: 'Gran Premio *',
  pt: 'Grande Prêmio *',
  zh: '*大奖赛',
  ja: '*グランプリ',
  it: 'Gran Premio *',
  nl: 'Grand Prix van *',
  pl: 'Grand Prix *',
};

// F1DB's id, then what takes the star's place in each pattern above, in that order.
const TABLE = `
70th-anniversary|du 70e anniversaire|zum 70. Jubiläum|del 70.º Aniversario|do 70.º Aniversário|70周年|70周年記念|del 70º Anniversario|het 70-jarig jubileum|70-lecia
abu-dhabi|d’Abou Dabi|von Abu Dhabi|de Abu Dabi|de Abu Dhabi|阿布扎比|アブダビ|di Abu Dhabi|Abu Dhabi|Abu Zabi
australia|d’Australie|von Australien|de Australia|da Austrália|澳大利亚|オーストラリア|d’Australia|Australië|Australii
austria|d’Autriche|von Österreich|de Austria|da Áustria|奥地利|オーストリア|d’Austria|Oostenrijk|Austrii
azerbaijan|d’Azerbaïdjan|von Aserbaidschan|de Azerbaiyán|do Azerbaijão|阿塞拜疆|アゼルバイジャン|d’Azerbaigian|Azerbeidzjan|Azerbejdżanu
bahrain|de Bahreïn|von Bahrain|de Baréin|do Bahrein|巴林|バーレーン|del Bahrein|Bahrein|Bahrajnu
barcelona-catalunya|de Barcelone-Catalogne|von Barcelona-Katalonien|de Barcelona-Cataluña|de Barcelona-Catalunha|巴塞罗那-加泰罗尼亚|バルセロナ・カタルーニャ|di Barcellona-Catalogna|Barcelona-Catalonië|Barcelony-Katalonii
belgium|de Belgique|von Belgien|de Bélgica|da Bélgica|比利时|ベルギー|del Belgio|België|Belgii
brazil|du Brésil|von Brasilien|de Brasil|do Brasil|巴西|ブラジル|del Brasile|Brazilië|Brazylii
canada|du Canada|von Kanada|de Canadá|do Canadá|加拿大|カナダ|del Canada|Canada|Kanady
china|de Chine|von China|de China|da China|中国|中国|di Cina|China|Chin
eifel|de l’Eifel|der Eifel|de Eifel|de Eifel|艾菲尔|アイフェル|dell’Eifel|de Eifel|Eifelu
emilia-romagna|d’Émilie-Romagne|der Emilia-Romagna|de Emilia-Romaña|da Emília-Romanha|艾米利亚-罗马涅|エミリア・ロマーニャ|dell’Emilia-Romagna|Emilia-Romagna|Emilii-Romanii
europe|d’Europe|von Europa|de Europa|da Europa|欧洲|ヨーロッパ|d’Europa|Europa|Europy
france|de France|von Frankreich|de Francia|da França|法国|フランス|di Francia|Frankrijk|Francji
germany|d’Allemagne|von Deutschland|de Alemania|da Alemanha|德国|ドイツ|di Germania|Duitsland|Niemiec
great-britain|de Grande-Bretagne|von Großbritannien|de Gran Bretaña|da Grã-Bretanha|英国|イギリス|di Gran Bretagna|Groot-Brittannië|Wielkiej Brytanii
hungary|de Hongrie|von Ungarn|de Hungría|da Hungria|匈牙利|ハンガリー|d’Ungheria|Hongarije|Węgier
india|d’Inde|von Indien|de la India|da Índia|印度|インド|d’India|India|Indii
italy|d’Italie|von Italien|de Italia|da Itália|意大利|イタリア|d’Italia|Italië|Włoch
japan|du Japon|von Japan|de Japón|do Japão|日本|日本|del Giappone|Japan|Japonii
korea|de Corée|von Korea|de Corea|da Coreia|韩国|韓国|di Corea|Korea|Korei
las-vegas|de Las Vegas|von Las Vegas|de Las Vegas|de Las Vegas|拉斯维加斯|ラスベガス|di Las Vegas|Las Vegas|Las Vegas
malaysia|de Malaisie|von Malaysia|de Malasia|da Malásia|马来西亚|マレーシア|della Malesia|Maleisië|Malezji
mexico|du Mexique|von Mexiko|de México|do México|墨西哥|メキシコ|del Messico|Mexico|Meksyku
miami|de Miami|von Miami|de Miami|de Miami|迈阿密|マイアミ|di Miami|Miami|Miami
monaco|de Monaco|von Monaco|de Mónaco|de Mônaco|摩纳哥|モナコ|di Monaco|Monaco|Monako
netherlands|des Pays-Bas|der Niederlande|de los Países Bajos|dos Países Baixos|荷兰|オランダ|d’Olanda|Nederland|Holandii
portugal|du Portugal|von Portugal|de Portugal|de Portugal|葡萄牙|ポルトガル|del Portogallo|Portugal|Portugalii
qatar|du Qatar|von Katar|de Catar|do Catar|卡塔尔|カタール|del Qatar|Qatar|Kataru
russia|de Russie|von Russland|de Rusia|da Rússia|俄罗斯|ロシア|di Russia|Rusland|Rosji
sakhir|de Sakhir|von Sachir|de Sakhir|de Sakhir|萨基尔|サクヒール|di Sakhir|Sakhir|Sakhiru
sao-paulo|de São Paulo|von São Paulo|de São Paulo|de São Paulo|圣保罗|サンパウロ|di San Paolo|São Paulo|São Paulo
saudi-arabia|d’Arabie saoudite|von Saudi-Arabien|de Arabia Saudí|da Arábia Saudita|沙特阿拉伯|サウジアラビア|d’Arabia Saudita|Saoedi-Arabië|Arabii Saudyjskiej
singapore|de Singapour|von Singapur|de Singapur|de Singapura|新加坡|シンガポール|di Singapore|Singapore|Singapuru
spain|d’Espagne|von Spanien|de España|da Espanha|西班牙|スペイン|di Spagna|Spanje|Hiszpanii
styria|de Styrie|der Steiermark|de Estiria|da Estíria|施蒂利亚|シュタイアーマルク|di Stiria|Stiermarken|Styrii
turkey|de Turquie|der Türkei|de Turquía|da Turquia|土耳其|トルコ|di Turchia|Turkije|Turcji
tuscany|de Toscane|der Toskana|de la Toscana|da Toscana|托斯卡纳|トスカーナ|della Toscana|Toscane|Toskanii
united-states|des États-Unis|der USA|de Estados Unidos|dos Estados Unidos|美国|アメリカ|degli Stati Uniti|de Verenigde Staten|Stanów Zjednoczonych
`;

const COLUMNS = Object.keys(PATTERNS);
const rows = TABLE.trim()
  .split('\n')
  .map(line => line.split('|'));
const PLACES = new Map(rows.map(([id, ...places]) => [id, places]));

/** An event's name in a language, or its English `name` when there is no translation. */
export const grandPrixName = ({grandPrixId, name}, locale) => {
  const place = PLACES.get(grandPrixId)?.[COLUMNS.indexOf(locale)];
  return place ? PATTERNS[locale].replace('*', place) : name;
};
