# An SMSC on Net::SMPP, with Perl's own GSM and UTF-16 codecs. It accepts with hex ids, reports with decimal ones, last
# part first, and texts each message back. It prints its port, then one line for each bind and part.
use strict;
use warnings;
use Encode qw(decode encode);
use JSON::PP;
use Net::SMPP;

$| = 1;
sub report { print JSON::PP->new->ascii->encode(shift), "\n" }

my $listener = Net::SMPP->new_listen('127.0.0.1', port => 0, smpp_version => 0x34, async => 1) or die $!;
report({ port => $listener->sockport });
my $next_id = 0xABCDE0;

while (1) {
  my $link = $listener->accept or next;
  my @parts;
  while (my $pdu = $link->read_pdu) {
    my $command = $pdu->{cmd};
    if ($command == 0x09) {
      report({ bind => { map { $_ => $pdu->{$_} } qw(system_id password interface_version) } });
      $link->bind_transceiver_resp(seq => $pdu->{seq}, system_id => 'perl');
    } elsif ($command == 0x15) {
      $link->enquire_link_resp(seq => $pdu->{seq});
    } elsif ($command == 0x06) {
      $link->unbind_resp(seq => $pdu->{seq});
    } elsif ($command == 0x04) {
      my $data = $pdu->{short_message};
      my $header = $pdu->{esm_class} & 0x40 ? substr($data, 0, 6, '') : '';
      my $charset = $pdu->{data_coding} == 8 ? 'UTF-16BE' : 'gsm0338';
      my $text = decode($charset, $data);
      report({ part => { text => $text, map { $_ => $pdu->{$_} } qw(data_coding source_addr destination_addr dest_addr_ton) } });
      $link->submit_sm_resp(seq => $pdu->{seq}, message_id => sprintf('%08X', ++$next_id));
      unshift @parts, { id => $next_id, data => $header . encode($charset, $text) };
      next if $header && @parts < ord(substr $header, 4, 1);

      my %back = (
        async => 1,
        source_addr_ton => 1, source_addr => $pdu->{destination_addr},
        dest_addr_ton => 1, destination_addr => $pdu->{source_addr},
      );
      for my $part (splice @parts) {
        $link->deliver_sm(%back, esm_class => 4, short_message => sprintf('id:%010d sub:001 dlvrd:001 stat:DELIVRD err:000 text:', $part->{id}));
        $link->deliver_sm(%back, esm_class => $header ? 0x40 : 0, data_coding => $pdu->{data_coding}, short_message => $part->{data});
      }
    }
  }
}
