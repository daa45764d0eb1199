package alerttext

import "regexp"

const leftToRightMark = "\u200e"

var rightToLeftStartPattern = regexp.MustCompile(`^\PL*[\p{Arabic}\p{Hebrew}]`)

// MarkLeftToRight keeps the word order of an English line that starts with an
// Arabic or Hebrew name. Phones take a line's direction from its first letter.
func MarkLeftToRight(line string) string {
	if rightToLeftStartPattern.MatchString(line) {
		return leftToRightMark + line
	}
	return line
}

func (text Text) markLeftToRight() Text {
	return Text{Title: MarkLeftToRight(text.Title), Summary: MarkLeftToRight(text.Summary)}
}
